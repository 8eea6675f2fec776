import { z } from 'zod';
import { idSchema } from '../ids';
import { emptySchema, type OperationContracts } from '../operationContract';
import { editTimeSchema } from '../sync/document';
import { reminderSchema } from './schema';

const eventInput = z.object({ eventId: idSchema });

export const calendarOperations = {
  /** Tells the attendees of the caller's event what changed since they were last told, a deletion included. */
  publishEvent: { access: 'member', input: eventInput, output: emptySchema },
  respondToEvent: {
    access: 'member',
    input: eventInput.extend({
      response: z.enum(['accepted', 'declined']),
      requestId: idSchema,
      editedAt: editTimeSchema,
    }),
    output: emptySchema,
  },
  setInviteeReminder: {
    access: 'member',
    input: eventInput.extend({ reminderMin: reminderSchema, editedAt: editTimeSchema }),
    output: emptySchema,
  },
  /** Declines another member's event and removes it from the caller's calendar. */
  leaveEvent: { access: 'member', input: eventInput, output: emptySchema },
} satisfies OperationContracts;
