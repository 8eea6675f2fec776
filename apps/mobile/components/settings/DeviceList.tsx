import type { DeviceSummary } from '@waxwing/core/settings/schema';
import { Button, Card, CardRow, Row, Tag, useIsLargeText } from '@waxwing/ui';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useAccountAction } from './useAccountAction';

const PLATFORM_NAMES: Record<string, string> = { ios: 'iOS', android: 'Android' };

interface DeviceListProps {
  devices: DeviceSummary[];
  revokeDevice: (deviceId: string) => Promise<unknown>;
}

function DeviceRow({
  device,
  revokeDevice,
}: { device: DeviceSummary } & Pick<DeviceListProps, 'revokeDevice'>): ReactElement {
  const isCurrent = useSession().identity.deviceId === device.id;
  const isLargeText = useIsLargeText();
  const { formatDateTime } = useFormatters();
  const { runAccountAction, isPending } = useAccountAction();
  const name = device.name || 'Unnamed device';
  const platform = PLATFORM_NAMES[device.platform] ?? device.platform;
  const rowProps = { icon: Smartphone, label: name };
  if (isCurrent)
    return (
      <CardRow {...rowProps} description={platform} trailing={<Tag tone="success" label="This device" />} />
    );

  const handleRevoke = (): void =>
    runAccountAction({
      confirmation: {
        title: `Revoke ${name}?`,
        message:
          'It loses access at once, and erases its Waxwing data when it next connects. Changes that it has not synced are lost.',
        confirmLabel: 'Revoke',
        isDestructive: true,
      },
      run: () => revokeDevice(device.id),
      successMessage: `${name} was revoked`,
    });
  const button = (
    <Button
      variant={isLargeText ? 'secondary' : 'plain'}
      size="small"
      label="Revoke"
      aria-label={`Revoke ${name}`}
      isDestructive
      isLoading={isPending}
      onPress={handleRevoke}
    />
  );
  return (
    <CardRow
      {...rowProps}
      description={`${platform} · Last seen: ${formatDateTime(device.lastSeenAt)}`}
      {...(isLargeText ? { trailing: <Row>{button}</Row> } : { action: button })}
    />
  );
}

export function DeviceList({ devices, revokeDevice }: DeviceListProps): ReactElement {
  return (
    <Card>
      {devices.map((device) => (
        <DeviceRow key={device.id} device={device} revokeDevice={revokeDevice} />
      ))}
      {devices.length === 0 && <CardRow label="No signed-in devices" />}
    </Card>
  );
}
