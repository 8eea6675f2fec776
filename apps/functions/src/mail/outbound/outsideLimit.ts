import { HOUR_MS, limits } from '@waxwing/core/limits';
import { consumeRateLimit, type RateLimit } from '../../dispatch/rateLimit';
import type { ServerServices } from '../../services/serverServices';

const OUTSIDE_LIMIT: RateLimit = {
  name: 'outsideRecipients',
  maxCount: limits.outsideRecipientsPerHour,
  windowMs: HOUR_MS,
  errorCode: 'mail-hourly-limit',
};

/** Throws `mail-hourly-limit`. */
export async function consumeOutsideLimit(
  services: ServerServices,
  memberId: string,
  recipientCount: number,
): Promise<void> {
  if (recipientCount > 0) await consumeRateLimit(services, OUTSIDE_LIMIT, memberId, recipientCount);
}
