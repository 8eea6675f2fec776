import { AppError, hasErrorCode } from '@waxwing/core/errors';
import { HOUR_MS, limits } from '@waxwing/core/limits';
import { consumeRateLimit } from '../../dispatch/rateLimit';
import type { ServerServices } from '../../services/serverServices';

const OUTSIDE_LIMIT = {
  name: 'outsideRecipients',
  maxCount: limits.outsideRecipientsPerHour,
  windowMs: HOUR_MS,
};

/** Throws `mail-hourly-limit`. */
export async function countOutsideRecipients(
  services: ServerServices,
  memberId: string,
  recipientCount: number,
): Promise<void> {
  if (recipientCount === 0) return;
  try {
    await consumeRateLimit(services, OUTSIDE_LIMIT, memberId, recipientCount);
  } catch (error) {
    throw hasErrorCode(error, 'rate-limited') ? new AppError('mail-hourly-limit', error.message) : error;
  }
}
