import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';

export function MissingEventScreen(): ReactElement {
  return (
    <MissingRecordScreen
      collection={useSession().calendar.events}
      icon={CalendarX}
      title="Event not found"
      message="It was deleted, or you are no longer invited."
    />
  );
}
