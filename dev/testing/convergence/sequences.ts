import fc from 'fast-check';

import type { Edit, EditSubject } from './edits';
import { faultArbitrary, type Fault } from './faults';

export interface Step {
  deviceIndex: number;
  edit: Edit;
  fault: Fault;
  waitsForReplay: boolean;
}

/** A sequence stays within one group, so that its devices edit the same or dependent records. */
export const SUBJECT_GROUPS: EditSubject[][] = [
  ['note', 'note', 'contact'],
  ['draft', 'sentMail', 'mailFolder'],
  ['directMessage', 'reaction', 'mute', 'readMarker'],
  ['groupMessage', 'groupTitle', 'groupMember'],
  ['event', 'event', 'eventResponse', 'task', 'taskList'],
  ['file', 'file', 'fileShare'],
  ['label', 'rule', 'block', 'imageSender'],
  ['signature', 'displayName', 'autoReply', 'alias'],
];

const operationArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant('update') },
  { weight: 1, arbitrary: fc.constant('create') },
  { weight: 1, arbitrary: fc.constant('remove') },
);

/** Successive seeds take the groups in turn, so that a short run reaches all of them. */
export function createSequenceArbitrary(seed: number): fc.Arbitrary<Step[]> {
  const subjects = SUBJECT_GROUPS[seed % SUBJECT_GROUPS.length] ?? [];
  return fc.array(
    fc.record({
      deviceIndex: fc.constantFrom(0, 1, 0, 1, 2),
      edit: fc.record({ subject: fc.constantFrom(...subjects), operation: operationArbitrary }),
      fault: faultArbitrary,
      waitsForReplay: fc.boolean(),
    }),
    { minLength: 8, maxLength: 16 },
  );
}
