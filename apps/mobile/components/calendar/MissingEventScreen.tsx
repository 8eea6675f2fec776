import { EmptyState, Header, Screen } from '@waxwing/ui';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListState } from '../shared/ListState';

export function MissingEventScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title="Event" onBack={navigation.goBack} />}>
      <ListState
        collection={useSession().calendar.events}
        isEmpty
        hasAvatars={false}
        emptyState={
          <EmptyState
            icon={CalendarX}
            title="Event not found"
            message="It was deleted, or you are no longer invited."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
