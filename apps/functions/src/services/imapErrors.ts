import { AppError, type ErrorCode } from '@waxwing/core/errors';

/** The fields that imapflow sets on its errors. */
export interface ImapFailure {
  code?: string;
  responseStatus?: string;
  responseText?: string;
  serverResponseCode?: string;
  /** The response code of the BYE that closed the connection. */
  reasonCode?: string;
  authenticationFailed?: boolean;
  tlsFailed?: boolean;
}

const TLS_ERROR_CODE = /CERT|TLS|SSL|SIGNATURE/;
/** RFC 5530 codes of a refusal that a later attempt may not meet. */
const TEMPORARY_RESPONSE_CODES = ['UNAVAILABLE', 'INUSE', 'LIMIT', 'THROTTLED'];

/** Gmail allows about 2.5 GB of downloads per day. At sign-in it reports that only in the text of an ALERT. */
function isOverQuota({ serverResponseCode, reasonCode, responseText = '' }: ImapFailure): boolean {
  return [serverResponseCode, reasonCode].includes('OVERQUOTA') || /bandwidth limit/i.test(responseText);
}

/** True when the server would refuse the same command again. */
export function isRefusal(failure: ImapFailure): boolean {
  const { responseStatus, serverResponseCode = '', responseText = '' } = failure;
  const isTemporary =
    TEMPORARY_RESPONSE_CODES.includes(serverResponseCode) ||
    /too many simultaneous connections/i.test(responseText);
  return responseStatus === 'NO' && !isTemporary && !isOverQuota(failure);
}

function getFailureCode(failure: ImapFailure): ErrorCode {
  if (failure.tlsFailed || TLS_ERROR_CODE.test(failure.code ?? '')) return 'imap-insecure';
  if (isOverQuota(failure)) return 'imap-throttled';
  return failure.authenticationFailed && isRefusal(failure) ? 'imap-login-refused' : 'imap-unreachable';
}

/** Drops imapflow's error, which can quote the command and so the credentials. */
export function toAppError(failure: ImapFailure): AppError {
  const code = failure.code ?? failure.serverResponseCode ?? 'none';
  return new AppError(getFailureCode(failure), `An IMAP request failed with code ${code}`);
}
