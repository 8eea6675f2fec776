import { Header, ScrollScreen, Section } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { DeviceList } from './DeviceList';
import { QueryContent } from './QueryContent';
import { useOperationQuery } from './useOperationQuery';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>): ReactElement {
  const { api } = useSession();
  const query = useOperationQuery('listDevices', {});
  return (
    <ScrollScreen header={<Header title="Devices" onBack={navigation.goBack} />}>
      <QueryContent query={query}>
        {({ devices }) => (
          <Section
            title="Signed in"
            footer="If you do not recognize a device, revoke it and change your passphrase."
          >
            <DeviceList
              devices={devices}
              revokeDevice={(deviceId) => api.callOperation('revokeDevice', { deviceId })}
            />
          </Section>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
