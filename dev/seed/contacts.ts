import type { Company } from './company';

export async function seedContacts(_company: Company): Promise<void> {}
