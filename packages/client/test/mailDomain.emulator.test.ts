import { publishMailRecords, publishOperatorRecords } from '@waxwing/dev/fakes/mailDnsRecords';
import { resetBackend } from '@waxwing/dev/testing/accountSteps';
import { claimDomain, proveDomain } from '@waxwing/dev/testing/customDomain';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { loadDkimKey } from '@waxwing/functions/domains/mailDomains';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterEach(() => resetBackend(backend));
afterAll(() => backend.stop());

async function createAdmin(subdomain?: string): Promise<MemberDevice> {
  return (await createTestWorkspace(backend, { subdomain })).devices[0];
}

async function checkRecords({ session }: MemberDevice): Promise<Record<string, string>> {
  const { records } = await session.admin.checkMailDomain();
  return Object.fromEntries(records.map(({ purpose, status }) => [purpose, status]));
}

async function fetchAddress({ session, account }: MemberDevice): Promise<string | undefined> {
  return (await session.members.fetch(account.memberId))?.email;
}

describe('an unproven domain', () => {
  it('shows its records without MX, and neither sends nor receives', async () => {
    const maya = await createAdmin();

    await claimDomain(maya, 'ash.example');

    expect(await checkRecords(maya)).toEqual({
      ownership: 'missing',
      spf: 'missing',
      dkim: 'missing',
      dmarc: 'missing',
    });
    expect(await fetchAddress(maya)).toBe(maya.account.email);
    await expect(loadDkimKey(backend.services, 'ash.example')).rejects.toMatchObject({ code: 'no-access' });
  });

  it('neither blocks its owner nor profits from their record', async () => {
    const [squatter, owner] = await Promise.all([createAdmin(), createAdmin()]);
    await claimDomain(squatter, 'beech.example');

    expect(await proveDomain(owner, backend.dns, 'beech.example')).toMatchObject({ state: 'proven' });
    expect(await squatter.session.admin.checkMailDomain()).toMatchObject({ state: 'unproven' });
  });

  it('cannot be the subdomain of another workspace', async () => {
    const [maya] = await Promise.all([createAdmin(), createAdmin('cedar')]);

    await expect(maya.session.admin.setMailDomain('cedar.waxwing.example')).rejects.toMatchObject({
      code: 'domain-not-allowed',
    });
  });
});

describe('a proven domain', () => {
  it('gives members new addresses while the earlier ones keep receiving', async () => {
    const maya = await createAdmin();
    await proveDomain(maya, backend.dns, 'elm.example');
    await proveDomain(maya, backend.dns, 'fir.example');

    for (const to of [maya.account.email, 'maya@elm.example', 'maya@fir.example']) {
      await backend.deliverMail({ from: 'amir@outside.example', to, subject: to, html: '<p>Hello</p>' });
    }

    expect(await fetchAddress(maya)).toBe('maya@fir.example');
    await expect.poll(() => maya.session.mail.messages.getAll()).toHaveLength(3);
  });

  it('verifies the published records', async () => {
    const maya = await createAdmin();
    await proveDomain(maya, backend.dns, 'gum.example');

    await publishMailRecords(backend.dns, backend.services, 'gum.example');

    expect(await checkRecords(maya)).toEqual({
      mx: 'verified',
      spf: 'verified',
      dkim: 'verified',
      dmarc: 'verified',
    });
  });

  it('lists who has no keys and whose login address is on it', async () => {
    const maya = await createAdmin('hazel');
    const lenaId = await maya.session.admin.inviteMember({
      displayName: 'Lena',
      localPart: 'lena',
      loginEmail: 'lena@moreau.example',
      role: 'member',
    });

    expect(await proveDomain(maya, backend.dns, 'hazel.example')).toMatchObject({
      memberIdsWithoutKeys: [lenaId],
      memberIdsWithLoginOnDomain: [maya.account.memberId],
    });
  });

  it('is no longer accepted for a login address', async () => {
    const maya = await createAdmin();
    await proveDomain(maya, backend.dns, 'ivy.example');

    const invitation = maya.session.admin.inviteMember({
      displayName: 'Lena',
      localPart: 'lena',
      loginEmail: 'lena@ivy.example',
      role: 'member',
    });

    await expect(invitation).rejects.toMatchObject({ code: 'login-address-hosted' });
  });

  it('stays with its workspace while that ownership record is published', async () => {
    const [holder, rival] = await Promise.all([createAdmin(), createAdmin()]);
    const holderRecord = await claimDomain(holder, 'juniper.example');
    const competingRecord = await claimDomain(rival, 'juniper.example');
    backend.dns.setTxtRecords(holderRecord.hostname, holderRecord.value, competingRecord.value);
    await holder.session.admin.checkMailDomain();

    expect(await rival.session.admin.checkMailDomain()).toMatchObject({ state: 'contested' });
  });

  it('passes to a new owner who replaces the ownership record', async () => {
    const [formerOwner, newOwner] = await Promise.all([createAdmin(), createAdmin()]);
    await proveDomain(formerOwner, backend.dns, 'kauri.example');

    await proveDomain(newOwner, backend.dns, 'kauri.example');

    expect([await fetchAddress(formerOwner), await fetchAddress(newOwner)]).toEqual([
      formerOwner.account.email,
      'maya@kauri.example',
    ]);
  });
});

describe('the default subdomain', () => {
  it('is covered by the operator’s records', async () => {
    await publishOperatorRecords(backend.dns, backend.services);

    expect(await checkRecords(await createAdmin())).toEqual({
      mx: 'verified',
      spf: 'verified',
      dkim: 'verified',
      dmarc: 'verified',
    });
  });

  it('can be chosen again without proof', async () => {
    const maya = await createAdmin('linden');
    await proveDomain(maya, backend.dns, 'lime.example');

    await maya.session.admin.setMailDomain('linden.waxwing.example');

    expect(await fetchAddress(maya)).toBe('maya@linden.waxwing.example');
  });
});
