import type { Company } from './company';

export async function seedNotes(_company: Company): Promise<void> {}
