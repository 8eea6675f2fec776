import { Banner, Button, Card, Header, IconTile, Row, ScrollScreen, Stack, Text } from '@waxwing/ui';
import Copy from 'lucide-react-native/icons/copy';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useClient } from '../../hooks/useClient';
import { useCopyText } from '../../hooks/useCopyText';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { FooterButton } from '../shared/FooterButton';
import { PassphraseConfirmation } from './PassphraseConfirmation';
import { buildRecoveryCodePage, splitIntoLines } from './RecoveryCode.model';
import { useOperationQuery, useRefreshAccountQueries } from './useOperationQuery';

export const RECOVERY_CODE_PURPOSE =
  'If you forget your passphrase and have no signed-in device, a recovery code is the only way to get your data back.';

function RecoveryCodeView({
  recoveryCode,
  onDone,
}: {
  recoveryCode: string;
  onDone: () => void;
}): ReactElement {
  const { printHtml } = useServices();
  const copyText = useCopyText();
  const runAction = useRunAction();

  return (
    <ScrollScreen
      header={<Header onClose={onDone} />}
      footer={<FooterButton label="I have saved it" onPress={onDone} />}
    >
      <IconTile icon={LifeBuoy} />
      <Stack gap="sm">
        <Text role="heading" variant="title">
          Your recovery code
        </Text>
        <Text color="textSecondary">
          Print it or write it down, and keep it away from this device. It is shown only now.
        </Text>
      </Stack>
      <Card isPadded>
        <Text
          variant="heading"
          weight="medium"
          align="center"
          hasTabularNumbers
          selectable
          testID="recovery-code"
        >
          {splitIntoLines(recoveryCode)}
        </Text>
      </Card>
      <Row gap="sm" stacksAtLargeText>
        <Button
          variant="secondary"
          size="medium"
          isFlexible
          icon={Printer}
          label="Print"
          onPress={() => runAction(() => printHtml(buildRecoveryCodePage(recoveryCode)))}
        />
        <Button
          variant="secondary"
          size="medium"
          isFlexible
          icon={Copy}
          label="Copy"
          onPress={() => copyText(recoveryCode, 'Recovery code copied')}
        />
      </Row>
    </ScrollScreen>
  );
}

export function RecoveryCodeScreen({ navigation, route }: ScreenProps<'RecoveryCode'>): ReactElement {
  const { credentials } = useClient();
  const refreshQueries = useRefreshAccountQueries();
  const hasRecoveryCode = useOperationQuery('getAccountSecurity', {}).data?.hasRecoveryCode;
  const [recoveryCode, setRecoveryCode] = useState(route.params?.recoveryCode);
  if (recoveryCode) return <RecoveryCodeView recoveryCode={recoveryCode} onDone={navigation.goBack} />;

  async function createCode(passphrase: string): Promise<void> {
    setRecoveryCode(await credentials.createRecoveryCode(passphrase));
    refreshQueries();
  }

  return (
    <PassphraseConfirmation
      icon={LifeBuoy}
      title="Recovery code"
      message={RECOVERY_CODE_PURPOSE}
      submitLabel={hasRecoveryCode ? 'Replace recovery code' : 'Create recovery code'}
      onConfirm={createCode}
      onBack={navigation.goBack}
    >
      {hasRecoveryCode && (
        <Banner tone="warning" message="You already have a code. It stops working when you replace it." />
      )}
    </PassphraseConfirmation>
  );
}
