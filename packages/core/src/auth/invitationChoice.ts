import { z } from 'zod';
import { AppError, hasErrorCode } from '../errors';

const invitationsSchema = z.array(
  z.object({ memberId: z.string(), workspaceName: z.string(), email: z.string() }),
);

/** `email` is the invitee's address in the workspace. Unlike `workspaceName`, it is unique. */
export type OpenInvitation = z.output<typeof invitationsSchema>[number];

export function createInvitationChoiceError(invitations: OpenInvitation[]): AppError {
  return new AppError('invitation-choice-required', `loginEmail has ${invitations.length} invitations`, {
    invitations: JSON.stringify(invitations),
  });
}

/** Returns null for any error other than `invitation-choice-required`. */
export function parseInvitationChoice(error: unknown): OpenInvitation[] | null {
  if (!hasErrorCode(error, 'invitation-choice-required')) return null;
  return invitationsSchema.parse(JSON.parse(String(error.details.invitations)));
}
