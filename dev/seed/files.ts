import type { Company } from './company';

export async function seedFiles(_company: Company): Promise<void> {}
