import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '@waxwing/core/errors';
import { Button, FieldError, Sheet } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../../hooks/useClient';
import { navigationRef } from '../../navigation/navigationRef';
import { RECOVERY_CODE_PURPOSE } from './RecoveryCodeScreen';

export function RecoveryOfferSheet(): ReactElement {
  const { credentials } = useClient();
  const { isOpen } = useStore(credentials.recoveryOffer);
  const creation = useMutation({
    mutationFn: async () =>
      navigationRef.navigate('RecoveryCode', { recoveryCode: await credentials.createRecoveryCode() }),
  });
  return (
    <Sheet
      visible={isOpen}
      isPersistent
      onClose={credentials.closeRecoveryOffer}
      title="Add a recovery code"
      message={RECOVERY_CODE_PURPOSE}
    >
      <FieldError message={creation.error ? getErrorMessage(creation.error) : undefined} />
      <Button label="Create recovery code" isLoading={creation.isPending} onPress={() => creation.mutate()} />
      <Button variant="secondary" label="Not now" onPress={credentials.closeRecoveryOffer} />
    </Sheet>
  );
}
