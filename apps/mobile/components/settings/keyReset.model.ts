import type { KeyReset } from '@waxwing/core/auth/operations';
import type { Formatters } from '../shared/formatters';

export function describeKeyReset(
  { deviceName, requestedAt, effectiveAt }: KeyReset,
  { formatDateTime }: Pick<Formatters, 'formatDateTime'>,
): string {
  const request = `Asked from “${deviceName}” (${formatDateTime(requestedAt)}).`;
  return effectiveAt === null
    ? `${request} It waits for an admin’s approval.`
    : `${request} It can be completed from ${formatDateTime(effectiveAt)}.`;
}
