import { Banner } from '@waxwing/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { describeKeyReset } from './keyReset.model';
import { useAccountAction } from './useAccountAction';
import { useOperationQuery } from './useOperationQuery';

export function OwnKeyResetBanner(): ReactElement | null {
  const { api } = useSession();
  const formatters = useFormatters();
  const { runAccountAction, isPending } = useAccountAction();
  const keyReset = useOperationQuery('getAccountSecurity', {}).data?.keyReset;
  if (!keyReset) return null;

  const cancelReset = (): void =>
    runAccountAction({
      run: () => api.callOperation('cancelKeyReset', {}),
      successMessage: 'Key reset cancelled',
    });
  return (
    <Banner
      tone="danger"
      icon={ShieldAlert}
      title="Someone asked to reset your keys"
      message={`${describeKeyReset(keyReset, formatters)} A reset signs this device out and makes your encrypted data unreadable.`}
      actions={[{ label: 'Cancel the reset', isLoading: isPending, onPress: cancelReset }]}
    />
  );
}
