import { blobsFeature } from './blobs/feature';
import { calendarFeature } from './calendar/feature';
import { chatFeature } from './chat/feature';
import { contactsFeature } from './contacts/feature';
import { filesFeature } from './files/feature';
import { mailFeature } from './mail/feature';
import { notesFeature } from './notes/feature';
import { tasksFeature } from './tasks/feature';
import type { ServerFeature } from './feature';
import { syncFeature } from './sync/feature';
import { transferFeature } from './transfer/feature';

/** The features that hold members' content, in the order in which their member hooks run. */
export const contentFeatures: ServerFeature[] = [
  transferFeature,
  mailFeature,
  chatFeature,
  calendarFeature,
  contactsFeature,
  notesFeature,
  tasksFeature,
  filesFeature,
  blobsFeature,
  syncFeature,
];
