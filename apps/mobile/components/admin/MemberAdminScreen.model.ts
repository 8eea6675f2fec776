import type { Member } from '@waxwing/core/workspace/schema';
import type { Confirmation } from '../settings/useAccountAction';

export function buildRemovalConfirmation({ displayName, email }: Member): Confirmation {
  return {
    title: `Remove ${displayName}?`,
    message: [
      `They are signed out everywhere at once, and ${email} stops receiving mail until you give it to someone in Aliases and groups.`,
      'Their mail, notes and unshared files become unreadable for good, even to admins.',
      'Files and task lists that they shared pass to someone they were shared with.',
    ].join('\n\n'),
    confirmLabel: 'Remove',
    isDestructive: true,
  };
}

export function buildCancellationConfirmation({ displayName, email }: Member): Confirmation {
  return {
    title: `Cancel the invitation to ${displayName}?`,
    message: `They can no longer join, and ${email} becomes free.`,
    confirmLabel: 'Cancel invitation',
    cancelLabel: 'Keep it',
    isDestructive: true,
  };
}

export function buildRoleConfirmation(
  { displayName }: Member,
  role: Member['role'],
  isSelf: boolean,
): Confirmation {
  if (role === 'admin') {
    const message = 'They can invite and remove members, including you, and change the mail domain.';
    return { title: `Make ${displayName} an admin?`, message, confirmLabel: 'Make admin' };
  }
  return {
    title: isSelf ? 'Give up your admin role?' : `Make ${displayName} a regular member?`,
    message: isSelf ? 'Only another admin can give it back.' : 'They can no longer open Workspace admin.',
    confirmLabel: 'Change role',
  };
}
