import { Card, CardRow, Section, SwitchRow, Tag } from '@waxwing/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDeviceAuthentication } from './useDeviceAuthentication';
import { useOperationQuery } from './useOperationQuery';

export function SecuritySection(): ReactElement {
  const { navigate } = useAppNavigation();
  const { device } = useSession().settings;
  const isAppLockEnabled = useStore(device.store, (state) => state.isAppLockEnabled);
  const security = useOperationQuery('getAccountSecurity', {}).data;
  const authenticate = useDeviceAuthentication();
  const runAction = useRunAction();

  async function setAppLock(isEnabled: boolean): Promise<void> {
    if (!(await authenticate(isEnabled ? 'Turn on app lock' : 'Turn off app lock'))) return;
    await device.update(() => ({ isAppLockEnabled: isEnabled }));
  }

  return (
    <Section title="Security">
      <Card>
        <CardRow icon={Smartphone} label="Devices" hasChevron onPress={() => navigate('Devices')} />
        <SwitchRow
          icon={Lock}
          label="App lock"
          description="Unlock with your face, fingerprint or passcode"
          value={isAppLockEnabled}
          onChange={(isEnabled) => runAction(() => setAppLock(isEnabled))}
        />
        <CardRow
          icon={KeyRound}
          label="Change passphrase"
          hasChevron
          onPress={() => navigate('ChangePassphrase')}
        />
        <CardRow
          icon={LifeBuoy}
          label="Recovery code"
          value={security?.hasRecoveryCode ? 'On' : undefined}
          trailing={security?.hasRecoveryCode === false && <Tag tone="warning" label="Not set" />}
          hasChevron
          onPress={() => navigate('RecoveryCode')}
        />
        <CardRow
          icon={AtSign}
          label="Sign-in email"
          description={security?.loginEmail}
          hasChevron
          onPress={() => navigate('LoginAddress')}
        />
      </Card>
    </Section>
  );
}
