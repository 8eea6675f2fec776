import type { Occurrence } from '@waxwing/core/calendar/occurrences';
import type { EventFields } from '@waxwing/core/calendar/schema';
import { getOffsetMs } from '@waxwing/core/calendar/timeZones';
import { Icon, Row, Stack, Text, type ColorName, type IconComponent } from '@waxwing/ui';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { LinkedText } from '../shared/LinkedText';
import { abbreviateList } from '../shared/text';
import { describeRepeat, describeRepeatEnd, describeTimes, getEventTitle } from './eventText.model';

interface DetailRowProps {
  icon: IconComponent;
  color?: ColorName;
  detail?: string | null;
  children: ReactNode;
}

export function DetailRow({ icon, color, detail, children }: DetailRowProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Stack paddingY={1}>
        <Icon icon={icon} size={20} color={color ?? 'textSecondary'} isInline />
      </Stack>
      <Stack flex={1} gap="xxs">
        <Text color={color} selectable>
          {children}
        </Text>
        {detail ? (
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

/** When and where an event happens. */
export function EventDetailRows({ occurrence }: { occurrence: Occurrence<EventFields> }): ReactElement {
  const formatters = useFormatters();
  const { event, startAt, allDay, location } = occurrence;
  const [dateText, timeText] = describeTimes(occurrence, formatters);
  const repeatText = describeRepeat(event, formatters);
  const { timeZone } = event;
  const isInOtherZone =
    !allDay &&
    timeZone !== 'UTC' &&
    getOffsetMs(startAt, timeZone) !== getOffsetMs(startAt, formatters.locale.timeZone);
  const hourCycle = formatters.locale.uses24HourClock ? 'h23' : 'h12';
  return (
    <>
      <DetailRow icon={Clock} detail={timeText}>
        {dateText}
      </DetailRow>
      {isInOtherZone && (
        <DetailRow icon={Globe}>
          {formatters.formatWithOptions(startAt, { hour: 'numeric', minute: '2-digit', hourCycle, timeZone })}{' '}
          in {timeZone.split('/').at(-1)?.replaceAll('_', ' ')}
        </DetailRow>
      )}
      {repeatText !== null && (
        <DetailRow icon={Repeat} detail={describeRepeatEnd(event, formatters)}>
          {repeatText}
        </DetailRow>
      )}
      {location !== '' && (
        <DetailRow icon={MapPin}>
          <LinkedText text={location} />
        </DetailRow>
      )}
    </>
  );
}

export function Conflicts({ occurrence }: { occurrence: Occurrence<EventFields> }): ReactElement | null {
  const { calendar } = useSession();
  const { formatTime } = useFormatters();
  const conflicts = useStore(
    calendar.index.store,
    useShallow(() =>
      calendar
        .findConflicts(occurrence)
        .map((conflict) => `${getEventTitle(conflict)} at ${formatTime(conflict.startAt)}`),
    ),
  );
  if (conflicts.length === 0) return null;

  return (
    <DetailRow icon={TriangleAlert} color="warning">
      Conflicts with {abbreviateList(conflicts)}
    </DetailRow>
  );
}
