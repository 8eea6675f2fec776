import { EmptyState, Screen } from '@waxwing/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { HomeHeader } from '../shared/HomeHeader';

export function CalendarTab(): ReactElement {
  return (
    <Screen header={<HomeHeader title="Calendar" />}>
      <EmptyState icon={Calendar} title="No events" />
    </Screen>
  );
}
