import type { TestBackend } from '../testing/testBackend';
import { createTestWorkspace } from '../testing/testWorkspace';
import { seedAdmin } from './admin';
import { seedCalendar } from './calendar';
import { seedChat } from './chat';
import type { Company } from './company';
import { seedContacts } from './contacts';
import { seedFiles } from './files';
import { seedMail } from './mail';
import { seedMailOrganizing } from './mailOrganizing';
import { seedNotes } from './notes';
import { seedTasks } from './tasks';

// Contacts come first, because the look-alike check on inbound mail reads them.
const seedsByFeature = {
  contacts: seedContacts,
  mail: seedMail,
  mailOrganizing: seedMailOrganizing,
  chat: seedChat,
  calendar: seedCalendar,
  notes: seedNotes,
  tasks: seedTasks,
  files: seedFiles,
  admin: seedAdmin,
};

/** Creates Alder Works. WAXWING_SEED, a comma-separated list of features, limits its content. */
export async function seedCompany(backend: TestBackend): Promise<Company> {
  const { devices } = await createTestWorkspace(backend, {
    name: 'Alder Works',
    subdomain: 'alder',
    members: ['Maya Okafor', 'Dana Whitfield', 'Priya Raman', 'Tomás Becker', 'Yuki Sato'],
  });
  const [maya, dana, priya, tomas, yuki] = devices;
  const company = { backend, maya, dana, priya, tomas, yuki, devices };

  const selectedFeatures = process.env.WAXWING_SEED?.split(',') ?? Object.keys(seedsByFeature);
  for (const [feature, seedFeature] of Object.entries(seedsByFeature)) {
    if (!selectedFeatures.includes(feature)) continue;
    await seedFeature(company);
    await Promise.all(devices.map((device) => device.waitUntilReplayed()));
    await backend.jobs.runDueJobs();
  }
  return company;
}
