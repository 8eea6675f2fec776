import type { Company } from './company';

export async function seedCalendar(_company: Company): Promise<void> {}
