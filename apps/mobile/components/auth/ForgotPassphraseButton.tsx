import { useNavigation } from '@react-navigation/native';
import { Button } from '@waxwing/ui';
import type { ReactElement } from 'react';
import type { AuthScreenProps } from '../../navigation/authTypes';
import { useKeyResetQuery } from './KeyResetScreen';

export function ForgotPassphraseButton(): ReactElement {
  const navigation = useNavigation<AuthScreenProps<'RestoreKeys'>['navigation']>();
  const hasKeyReset = Boolean(useKeyResetQuery().data);
  return (
    <>
      {hasKeyReset && (
        <Button
          variant="secondary"
          size="medium"
          label="See your key reset"
          onPress={() => navigation.navigate('KeyReset')}
        />
      )}
      <Button
        variant="plain"
        size="medium"
        label="I forgot my passphrase"
        onPress={() => navigation.navigate('ForgotPassphrase')}
      />
    </>
  );
}
