import type { Company } from './company';

export async function seedAdmin({ maya }: Company): Promise<void> {
  await maya.session.settings.update({ signature: 'Maya Okafor\nAlder Works' });
  await maya.session.admin.inviteMember({
    displayName: 'Lena Moreau',
    localPart: 'lena',
    loginEmail: 'lena@moreau.example',
    role: 'member',
  });
}
