import { generateKeyPairSync } from 'node:crypto';
import { createDnsZone } from '@waxwing/dev/fakes/dnsZone';
import { devServerConfig } from '@waxwing/dev/fakes/serverConfig';
import { dkimSign } from 'mailauth';
import { describe, expect, it } from 'vitest';
import { authenticateMail } from './authenticateMail';

const BODY = 'Your statement is ready.\r\n';
const MESSAGE = `From: a@bank.example\r\nSubject: Statement\r\n\r\n${BODY}`;
const ENVELOPE = {
  sender: 'a@other.example',
  recipient: 'maya@alder.example',
  clientIp: '127.0.0.1',
  helo: 'other.example',
};

const { publicKey, privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'der' },
});
const dnsResolver = createDnsZone();
dnsResolver.setTxtRecords(
  'mail._domainkey.bank.example',
  `v=DKIM1; k=rsa; p=${publicKey.toString('base64')}`,
);
dnsResolver.setTxtRecords('_dmarc.bank.example', 'v=DMARC1; p=reject');

async function authenticateWithAppendedText(appendedText: string): ReturnType<typeof authenticateMail> {
  const { signatures } = await dkimSign(MESSAGE, {
    signatureData: [
      { signingDomain: 'bank.example', selector: 'mail', privateKey, maxBodyLength: BODY.length },
    ],
  });
  const raw = Buffer.from(signatures + MESSAGE + appendedText);
  return authenticateMail({ dnsResolver, config: devServerConfig }, raw, ENVELOPE, 'a@bank.example');
}

describe('authenticateMail, given a DKIM signature with a body length,', () => {
  it('authenticates the unchanged message', async () => {
    expect(await authenticateWithAppendedText('')).toMatchObject({ isAuthenticated: true });
  });

  it('does not authenticate a message with appended text', async () => {
    expect(await authenticateWithAppendedText('Pay to this account.\r\n')).toMatchObject({
      authVerdict: 'none',
      isAuthenticated: false,
    });
  });
});
