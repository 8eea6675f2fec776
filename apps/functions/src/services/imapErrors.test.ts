import { describe, expect, it } from 'vitest';
import { isRefusal, toAppError, type ImapFailure } from './imapErrors';

const SIGN_IN_FAILURE = { authenticationFailed: true, responseStatus: 'NO', serverResponseCode: 'ALERT' };

describe('an IMAP failure', () => {
  it.each<[ImapFailure, string]>([
    [{ ...SIGN_IN_FAILURE, responseText: 'Application-specific password required' }, 'imap-login-refused'],
    [{ ...SIGN_IN_FAILURE, responseText: 'Too many simultaneous connections.' }, 'imap-unreachable'],
    [{ ...SIGN_IN_FAILURE, responseText: 'Account exceeded command or bandwidth limits.' }, 'imap-throttled'],
    [{ code: 'NoConnection', reasonCode: 'OVERQUOTA' }, 'imap-throttled'],
  ])('%j has the code %s', (failure, expectedCode) => {
    expect(toAppError(failure).code).toBe(expectedCode);
  });

  it('does not make a message unreadable when the download quota is used', () => {
    expect(isRefusal({ responseStatus: 'NO', serverResponseCode: 'OVERQUOTA' })).toBe(false);
  });
});
