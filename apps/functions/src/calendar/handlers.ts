import type { calendarOperations } from '@waxwing/core/calendar/operations';
import type { OperationHandlers } from '../feature';
import { leaveEvent, respondToEvent, setInviteeReminder } from './attendance';
import { publishEvent } from './publishEvent';

export const calendarHandlers: OperationHandlers<typeof calendarOperations> = {
  async publishEvent({ services, caller }, { eventId }) {
    await publishEvent(services, caller, eventId);
    return {};
  },
  async respondToEvent({ services, caller }, input) {
    await respondToEvent(services, caller, input);
    return {};
  },
  async setInviteeReminder({ services, caller }, input) {
    await setInviteeReminder(services, caller.memberId, input);
    return {};
  },
  async leaveEvent({ services, caller }, { eventId }) {
    await leaveEvent(services, caller.memberId, eventId);
    return {};
  },
};
