import { z } from 'zod';
import { removeDuplicates } from '../arrays';
import { AppError } from '../errors';
import { idSchema } from '../ids';
import { limits } from '../limits';

const GROUP_TITLE_LENGTH = 60;

export const groupTitleSchema = z
  .string()
  .trim()
  .min(1, 'Enter a group name')
  .max(GROUP_TITLE_LENGTH, `A group name can have up to ${GROUP_TITLE_LENGTH} characters`);

const memberIdsSchema = z.array(idSchema).max(limits.groupMemberCount);

export const groupFormSchema = z.object({
  title: groupTitleSchema,
  memberIds: z
    .array(idSchema)
    .min(1, 'Choose at least one person')
    .max(limits.groupMemberCount - 1, `A group can have up to ${limits.groupMemberCount} members`),
});

export const groupChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('created'), title: groupTitleSchema, memberIds: memberIdsSchema }),
  z.object({ kind: z.literal('renamed'), title: groupTitleSchema }),
  z.object({ kind: z.literal('added'), memberIds: memberIdsSchema }),
  z.object({ kind: z.literal('removed'), memberIds: memberIdsSchema }),
  /** The author reviewed members that the server lists and that no group event confirmed. */
  z.object({ kind: z.literal('confirmed'), memberIds: memberIdsSchema }),
]);

const groupStateSchema = z.object({ title: z.string(), memberIds: memberIdsSchema });

/** What a group event holds inside its ciphertext. */
export const groupEventContentSchema = z.object({
  /** The conversation's `eventCount` after the change, which orders events without trusting the server. */
  sequence: z.number(),
  change: groupChangeSchema,
  group: groupStateSchema,
});

export type GroupForm = z.infer<typeof groupFormSchema>;
export type GroupChange = z.infer<typeof groupChangeSchema>;
export type GroupState = z.infer<typeof groupStateSchema>;
export type GroupEventContent = z.infer<typeof groupEventContentSchema>;

export const EMPTY_GROUP: GroupState = { title: '', memberIds: [] };

export function applyGroupChange({ title, memberIds }: GroupState, change: GroupChange): GroupState {
  switch (change.kind) {
    case 'created':
      return { title: change.title, memberIds: removeDuplicates(change.memberIds) };
    case 'renamed':
      return { title: change.title, memberIds };
    case 'added':
      return { title, memberIds: removeDuplicates([...memberIds, ...change.memberIds]) };
    case 'removed':
      return { title, memberIds: memberIds.filter((memberId) => !change.memberIds.includes(memberId)) };
    case 'confirmed':
      return { title, memberIds };
  }
}

export function assertGroupFits({ memberIds }: GroupState): void {
  if (memberIds.length > limits.groupMemberCount) {
    throw new AppError('group-full', `memberCount ${memberIds.length} exceeds groupMemberCount`);
  }
}

/** Whether the change's author confirms every member of the resulting group. */
export function isConfirmingChange(
  change: GroupChange,
): change is Extract<GroupChange, { kind: 'created' | 'added' | 'confirmed' }> {
  return change.kind === 'created' || change.kind === 'added' || change.kind === 'confirmed';
}
