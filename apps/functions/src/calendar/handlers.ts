import type { calendarOperations } from '@waxwing/core/calendar/operations';
import type { OperationHandlers } from '../feature';
import { leaveEvent, respondToEvent, setInviteeReminder } from './attendance';
import { publishEvent } from './publishEvent';

export const calendarHandlers: OperationHandlers<typeof calendarOperations> = {
  publishEvent: ({ services, caller }, { eventId }) => publishEvent(services, caller, eventId),
  respondToEvent: ({ services, caller }, input) => respondToEvent(services, caller, input),
  setInviteeReminder: ({ services, caller }, input) => setInviteeReminder(services, caller.memberId, input),
  leaveEvent: ({ services, caller }, { eventId }) => leaveEvent(services, caller.memberId, eventId),
};
