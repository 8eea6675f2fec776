import { formatCount } from '../shared/text';
import type { Confirmation } from './useAccountAction';

const SIGN_OUT_EFFECT =
  'Your keys and data are erased from this device. You will need your passphrase to sign in again.';

export function formatFontScale(fontScale: number): string {
  return `${Math.round(fontScale * 100)}%`;
}

export function buildSignOutConfirmation(unsyncedCount: number): Confirmation {
  if (unsyncedCount === 0) return { title: 'Sign out?', message: SIGN_OUT_EFFECT, confirmLabel: 'Sign out' };
  const changes = formatCount(unsyncedCount, 'change has', 'changes have');
  return {
    title: 'Sign out and lose changes?',
    message: `${changes} not synced and will be lost. ${SIGN_OUT_EFFECT}`,
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}
