import type { Company } from './company';

export async function seedChat(_company: Company): Promise<void> {}
