import type { Company } from './company';

export async function seedTasks(_company: Company): Promise<void> {}
