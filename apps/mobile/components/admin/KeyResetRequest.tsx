import type { KeyReset } from '@waxwing/core/auth/operations';
import { Banner } from '@waxwing/ui';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import type { ReactElement } from 'react';
import { useMember } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { describeKeyReset } from '../settings/keyReset.model';
import { useAccountAction } from '../settings/useAccountAction';

export function KeyResetRequest({
  memberId,
  keyReset,
}: {
  memberId: string;
  keyReset: KeyReset;
}): ReactElement {
  const { api, identity } = useSession();
  const formatters = useFormatters();
  const { runAccountAction } = useAccountAction();
  const name = useMember(memberId)?.displayName ?? 'A member';
  const canApprove = keyReset.effectiveAt === null && memberId !== identity.memberId;

  const approveReset = (): void =>
    runAccountAction({
      confirmation: {
        title: `Approve the reset for ${name}?`,
        message:
          'First confirm in person or by phone that they asked for it. In 24 hours, whoever asked can take over the account, and its mail, chats, notes and files become unreadable.',
        confirmLabel: 'Approve',
        isDestructive: true,
      },
      run: () => api.callOperation('approveKeyReset', { memberId, deviceId: keyReset.deviceId }),
      successMessage: 'Key reset approved',
    });
  const declineReset = (): void =>
    runAccountAction({
      run: () => api.callOperation('declineKeyReset', { memberId }),
      successMessage: 'Key reset cancelled',
    });

  return (
    <Banner
      tone="warning"
      icon={RotateCcwKey}
      title={`Key reset for ${name}`}
      message={describeKeyReset(keyReset, formatters)}
      actions={
        canApprove
          ? [
              { label: 'Decline', onPress: declineReset },
              { label: 'Approve', onPress: approveReset },
            ]
          : [{ label: 'Cancel the reset', onPress: declineReset }]
      }
    />
  );
}
