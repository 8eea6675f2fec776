import { VALID_SERVER_ENVIRONMENT } from '@waxwing/dev/testing/serverEnvironment';
import { describe, expect, it } from 'vitest';
import { parseServerSettings, type ServerSettings } from './serverSettings';

function parseWith(overrides: Record<string, string | undefined>): ServerSettings {
  return parseServerSettings({ ...VALID_SERVER_ENVIRONMENT, ...overrides });
}

describe('parseServerSettings', () => {
  it('accepts valid settings', () => {
    expect(parseWith({})).toEqual(VALID_SERVER_ENVIRONMENT);
  });

  it('names every missing setting at once', () => {
    expect(() => parseWith({ MAIL_HOST: undefined, SMTP_RELAY_URL: '' })).toThrow(
      /\nMAIL_HOST is missing\nSMTP_RELAY_URL is missing$/,
    );
  });

  it.each([
    ['SERVICE_DOMAIN', 'https://waxwing.example', 'is not a domain name'],
    ['S3_BUCKET_URL', 'http://s3.waxwing.example/blobs', 'is not an https:// URL'],
    ['INBOUND_MAIL_SECRET', 'short', 'is shorter than 32 characters'],
    ['SMTP_RELAY_URL', 'relay.waxwing.example', 'is not an smtp:// or smtps:// URL'],
    ['SMTP_RELAY_URL', 'smtp://relay.waxwing.example:25', 'names port 25, which Google Cloud blocks'],
  ])('refuses %s=%s without repeating the value', (name, value, expectedProblem) => {
    expect(() => parseWith({ [name]: value })).toThrow(
      new Error(`The server's settings are invalid; see docs/deployment.md\n${name} ${expectedProblem}`),
    );
  });

  it('drops the line feed after a secret', () => {
    expect(parseWith({ S3_ACCESS_KEY_ID: 'access-key\n' }).S3_ACCESS_KEY_ID).toBe('access-key');
  });
});
