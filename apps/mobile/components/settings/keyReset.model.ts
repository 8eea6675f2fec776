import type { KeyReset } from '@waxwing/core/auth/operations';
import type { Formatters } from '../shared/formatters';

export function describeKeyReset(
  { deviceName, requestedAt, effectiveAt }: KeyReset,
  { formatDateTime }: Pick<Formatters, 'formatDateTime'>,
): string {
  const request = `Requested on “${deviceName}” (${formatDateTime(requestedAt)}).`;
  return effectiveAt === null
    ? `${request} An admin has to approve it.`
    : `${request} It can be completed from ${formatDateTime(effectiveAt)}.`;
}
