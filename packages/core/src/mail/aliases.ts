import { z } from 'zod';
import { localPartSchema } from '../auth/forms';
import { idSchema } from '../ids';
import { limits } from '../limits';
import { recordSchema } from '../sync/document';
import { toHeaderText } from './headerText';

const MAX_GROUP_NAME_LENGTH = 100;

/** An `alias` is one more address of one member. A `group` has a name of its own and one or more members. */
const aliasKindSchema = z.enum(['alias', 'group']);

export const aliasFormSchema = z
  .object({
    kind: aliasKindSchema,
    localPart: localPartSchema,
    groupName: z
      .string()
      .max(MAX_GROUP_NAME_LENGTH, `Use at most ${MAX_GROUP_NAME_LENGTH} characters`)
      .transform((name) => toHeaderText(name)),
    memberIds: z
      .array(idSchema)
      .min(1, 'Choose who receives this mail')
      .max(limits.groupMemberCount, `Choose at most ${limits.groupMemberCount} people`),
  })
  .refine(({ kind, groupName }) => kind === 'alias' || groupName !== '', {
    path: ['groupName'],
    message: 'Enter a name',
  })
  .refine(({ kind, memberIds }) => kind === 'group' || memberIds.length <= 1, {
    path: ['memberIds'],
    message: 'An alias belongs to one person',
  });

/** `mailAliases/{id}`, at every domain of the workspace. Written only by the server, read by every member. */
export const mailAliasSchema = recordSchema.extend({
  kind: aliasKindSchema,
  localPart: z.string(),
  groupName: z.string(),
  memberIds: z.array(z.string()),
});

export type AliasForm = z.infer<typeof aliasFormSchema>;
export type MailAlias = z.infer<typeof mailAliasSchema>;
