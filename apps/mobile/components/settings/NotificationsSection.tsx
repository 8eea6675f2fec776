import { Banner, Card, Section, SwitchRow } from '@waxwing/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

const TOGGLES = [
  { field: 'notifyMail', label: 'New mail', icon: Mail },
  { field: 'notifyChat', label: 'Chat messages', icon: MessageCircle },
  { field: 'notifyReminders', label: 'Reminders', icon: Bell },
] as const;

function PermissionBanner(): ReactElement | null {
  const { push } = useSession().chat;
  const { links } = useServices();
  const runAction = useRunAction();
  const { permission } = useStore(push.store);

  useEffect(() => runAction(push.refreshPermission), [push, runAction]);

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        message="Allow them in your phone’s settings to hear about new mail, chats and events."
        actions={[{ label: 'Open Settings', onPress: () => runAction(links.openSystemSettings) }]}
      />
    );
  }
  if (permission !== 'undetermined') return null;
  const allowAction = { label: 'Allow', onPress: () => runAction(push.requestPermission) };
  return (
    <Banner icon={Bell} message="Waxwing needs your permission to notify you." actions={[allowAction]} />
  );
}

export function NotificationsSection(): ReactElement {
  const { settings } = useSession();
  const preferences = useStore(settings.store);
  const runAction = useRunAction();
  return (
    <Section title="Notifications" footer="A message notification never shows its sender or its text.">
      <PermissionBanner />
      <Card>
        {TOGGLES.map(({ field, label, icon }) => (
          <SwitchRow
            key={field}
            icon={icon}
            label={label}
            value={preferences[field]}
            onChange={(isOn) => runAction(() => settings.update({ [field]: isOn }))}
          />
        ))}
      </Card>
    </Section>
  );
}
