import { publishMailRecords, publishOperatorRecords } from '@waxwing/dev/fakes/mailDnsRecords';
import { resetBackend } from '@waxwing/dev/testing/accountSteps';
import { claimDomain, proveDomain } from '@waxwing/dev/testing/customDomain';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { loadDkimKey } from '@waxwing/functions/domains/mailDomains';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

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
  describe('that an admin has claimed', () => {
    let maya: MemberDevice;
    let statuses: Record<string, string>;
    let address: string | undefined;

    beforeAll(async () => {
      maya = await createAdmin();
      await claimDomain(maya, 'ash.example');
      statuses = await checkRecords(maya);
      address = await fetchAddress(maya);
    });

    it('shows its records without MX', () => {
      expect(statuses).toEqual({ ownership: 'missing', spf: 'missing', dkim: 'missing', dmarc: 'missing' });
    });

    it('changes no address', () => {
      expect(address).toBe(maya.account.email);
    });

    it('signs no mail', async () => {
      await expect(loadDkimKey(backend.services, 'ash.example')).rejects.toMatchObject({ code: 'no-access' });
    });
  });

  describe('that its owner proves for another workspace', () => {
    let ownerStatus: unknown;
    let claimantStatus: unknown;

    beforeAll(async () => {
      const [claimant, owner] = await Promise.all([createAdmin(), createAdmin()]);
      await claimDomain(claimant, 'beech.example');
      ownerStatus = await proveDomain(owner, backend.dns, 'beech.example');
      claimantStatus = await claimant.session.admin.checkMailDomain();
    });

    it('is proven for the owner', () => {
      expect(ownerStatus).toMatchObject({ state: 'proven' });
    });

    it('stays unproven for the first claimant', () => {
      expect(claimantStatus).toMatchObject({ state: 'unproven' });
    });
  });

  it('cannot be the subdomain of another workspace', async () => {
    const [maya] = await Promise.all([createAdmin(), createAdmin('cedar')]);

    await expect(maya.session.admin.setMailDomain('cedar.waxwing.example')).rejects.toMatchObject({
      code: 'domain-not-allowed',
    });
  });
});

describe('a proven domain', () => {
  describe('that replaces another', () => {
    let maya: MemberDevice;
    let address: string | undefined;

    beforeAll(async () => {
      maya = await createAdmin();
      await proveDomain(maya, backend.dns, 'elm.example');
      await proveDomain(maya, backend.dns, 'fir.example');
      address = await fetchAddress(maya);
    });

    it('gives members new addresses', () => {
      expect(address).toBe('maya@fir.example');
    });

    it('keeps the earlier addresses receiving', async () => {
      for (const to of [maya.account.email, 'maya@elm.example', 'maya@fir.example']) {
        await backend.deliverMail({ from: 'amir@outside.example', to, subject: to, html: '<p>Hello</p>' });
      }

      const stored = backend.firestore
        .collection('mailMessages')
        .where('ownerId', '==', maya.account.memberId);
      expect((await stored.get()).size).toBe(3);
    });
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
    const [holder, claimant] = await Promise.all([createAdmin(), createAdmin()]);
    const holderRecord = await claimDomain(holder, 'juniper.example');
    const competingRecord = await claimDomain(claimant, 'juniper.example');
    backend.dns.setTxtRecords(holderRecord.hostname, holderRecord.value, competingRecord.value);
    await holder.session.admin.checkMailDomain();

    expect(await claimant.session.admin.checkMailDomain()).toMatchObject({ state: 'contested' });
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
