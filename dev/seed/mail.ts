import type { Company } from './company';

export async function seedMail(_company: Company): Promise<void> {}
