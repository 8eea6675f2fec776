import type { ReminderMinutes } from '@waxwing/core/calendar/schema';
import { Banner, Card, Stack } from '@waxwing/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { ChoiceRow } from './ChoiceRow';
import { listReminderOptions } from './eventText.model';

/** Says why a reminder would not appear, with the way to fix it. */
function BlockedReminderBanner(): ReactElement | null {
  const { chat, settings } = useSession();
  const { links } = useServices();
  const runAction = useRunAction();
  const isDenied = useStore(chat.push.store, ({ permission }) => permission === 'denied');
  const isTurnedOff = useStore(settings.store, ({ notifyReminders }) => !notifyReminders);
  if (!isDenied && !isTurnedOff) return null;
  const action = isDenied
    ? { label: 'Open Settings', onPress: () => runAction(() => links.openSystemSettings()) }
    : { label: 'Turn on', onPress: () => runAction(() => settings.update({ notifyReminders: true })) };
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={isDenied ? 'Notifications are off' : 'Reminders are off'}
      actions={[action]}
    />
  );
}

interface ReminderSectionProps {
  value: ReminderMinutes;
  allDay: boolean;
  onChange: (value: ReminderMinutes) => void;
}

export function ReminderSection({ value, allDay, onChange }: ReminderSectionProps): ReactElement {
  const formatters = useFormatters();
  return (
    <Stack gap="sm">
      <Card>
        <ChoiceRow
          label="Reminder"
          icon={Bell}
          options={listReminderOptions(allDay, formatters)}
          value={value}
          onChange={onChange}
        />
      </Card>
      {value !== null && <BlockedReminderBanner />}
    </Stack>
  );
}
