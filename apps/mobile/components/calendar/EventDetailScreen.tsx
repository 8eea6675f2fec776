import { getMemberReminder, getMemberResponse, isEditableBy } from '@waxwing/core/calendar/event';
import type { Occurrence } from '@waxwing/core/calendar/occurrences';
import type { ReminderMinutes } from '@waxwing/core/calendar/schema';
import {
  Banner,
  BottomBar,
  getTintForKey,
  Header,
  IconButton,
  radii,
  Row,
  ScrollScreen,
  Section,
  Stack,
  Text,
  useTheme,
} from '@waxwing/ui';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { LinkedText } from '../shared/LinkedText';
import { SourceRow } from '../shared/SourceRow';
import { AttendeeList } from './AttendeeList';
import { Conflicts, EventDetailRows } from './EventDetailRows';
import { getEventTitle } from './eventText.model';
import { MissingEventScreen } from './MissingEventScreen';
import { ReminderSection } from './ReminderSection';
import { ResponseButtons } from './ResponseButtons';
import { useDeleteEvent } from './useDeleteEvent';
import { useOccurrence } from './useOccurrence';

function EventDetail({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { calendar, chat, identity } = useSession();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const deleteEvent = useDeleteEvent(occurrence);
  const { event, originalStartAt, description } = occurrence;
  const title = getEventTitle(occurrence);
  const tint = useTheme().tints[getTintForKey(title)];
  const isEditable = isEditableBy(event, identity.memberId);
  const response = event.isCancelled ? null : getMemberResponse(event, identity.memberId);

  async function saveReminder(reminderMin: ReminderMinutes): Promise<void> {
    await calendar.setReminder(event.id, reminderMin);
    if (reminderMin !== null) await chat.push.requestPermission();
  }

  const actions = (
    <>
      {isEditable && (
        <IconButton
          icon={Pencil}
          label="Edit event"
          onPress={() => navigation.navigate('EventEditor', { eventId: event.id, originalStartAt })}
        />
      )}
      <IconButton
        icon={Trash}
        label={isEditable ? 'Delete event' : 'Remove from calendar'}
        onPress={deleteEvent}
      />
    </>
  );
  const footer = response && (
    <BottomBar>
      <Stack flex={1}>
        <ResponseButtons response={response} onRespond={(answer) => calendar.respond(event.id, answer)} />
      </Stack>
    </BottomBar>
  );
  return (
    <ScrollScreen header={<Header onBack={navigation.goBack} actions={actions} />} footer={footer}>
      <Row gap="md">
        <View style={styles.barColumn}>
          <View style={[styles.bar, { backgroundColor: tint.text }]} />
        </View>
        <Text role="heading" variant="title" selectable isStruckThrough={event.isCancelled}>
          {title}
        </Text>
      </Row>
      {event.isCancelled && (
        <Banner tone="danger" icon={CalendarX} message="The organizer cancelled this event." />
      )}
      <EventDetailRows occurrence={occurrence} />
      {response !== null && response !== 'declined' && <Conflicts occurrence={occurrence} />}
      {!event.isCancelled && (
        <ReminderSection
          value={getMemberReminder(event, identity.memberId)}
          allDay={occurrence.allDay}
          onChange={(value) => runAction(() => saveReminder(value))}
        />
      )}
      {description !== '' && (
        <Section title="Description">
          <LinkedText text={description} selectable />
        </Section>
      )}
      <AttendeeList event={event} />
      {isEditable && event.source && <SourceRow source={event.source} />}
    </ScrollScreen>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const occurrence = useOccurrence(route.params.eventId, route.params.originalStartAt);
  return occurrence ? <EventDetail occurrence={occurrence} /> : <MissingEventScreen />;
}

const styles = StyleSheet.create({
  barColumn: { alignSelf: 'stretch', alignItems: 'center', width: 20 },
  bar: { flex: 1, width: 5, borderRadius: radii.pill },
});
