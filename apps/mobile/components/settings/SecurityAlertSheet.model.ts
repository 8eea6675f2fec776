import type { SecurityAlert } from '@waxwing/core/settings/schema';

export interface AlertContent {
  title: string;
  message: string;
  reviewLabel: string;
  reviewRoute: 'Devices' | 'Settings' | 'WorkspaceAdmin';
}

const titlesByKind: Record<SecurityAlert['kind'], string> = {
  'device-verified': 'A new device signed in',
  'passphrase-changed': 'Your passphrase was changed',
  'recovery-code-created': 'A new recovery code was created',
  'recovery-code-used': 'Your recovery code was used',
  'login-address-changed': 'Your sign-in email was changed',
  'key-reset-requested': 'Someone asked to reset your keys',
  'key-reset-approved': 'Your keys can be reset in 24 hours',
  'keys-reset': 'Your keys were reset',
};

/** `memberName` is of the member whose account it concerns, who for an admin may be someone else. */
export function getAlertContent(
  alert: SecurityAlert,
  memberName: string,
  formattedTime: string,
): AlertContent {
  const source = `${alert.deviceName || 'Unnamed device'} · ${formattedTime}`;
  if (alert.memberId !== alert.ownerId) {
    return {
      title: `${memberName} asked to reset their keys`,
      message: `${source}\n\nIt needs an admin’s approval.`,
      reviewLabel: 'Review the request',
      reviewRoute: 'WorkspaceAdmin',
    };
  }
  const title = titlesByKind[alert.kind];
  if (alert.kind === 'key-reset-requested' || alert.kind === 'key-reset-approved') {
    const message = `${source}\n\nCancel the reset if this was not you. If it was, set a new passphrase on this device instead, and lose nothing.`;
    return { title, message, reviewLabel: 'Review the reset', reviewRoute: 'Settings' };
  }
  const message = `${source}\n\nIf this was not you, revoke that device, change your passphrase and replace your recovery code.`;
  return { title, message, reviewLabel: 'Review devices', reviewRoute: 'Devices' };
}
