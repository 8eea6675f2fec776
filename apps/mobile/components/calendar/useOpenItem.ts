import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { CalendarItem } from './calendarItem.model';

export function useOpenItem(): (item: CalendarItem) => void {
  const navigation = useAppNavigation();
  return ({ status, recordId, originalStartAt }) => {
    if (status === 'task') navigation.navigate('TaskEditor', { taskId: recordId });
    else navigation.navigate('EventDetail', { eventId: recordId, originalStartAt });
  };
}
