import type { NewFileOptions } from '@waxwing/client/files/fileEditing';
import { DAY_MS } from '@waxwing/core/limits';

import type { MemberDevice } from '../testing/testDevice';
import { waitUntil } from '../testing/waitUntil';
import type { Company } from './company';
import { createPdf, drawFloorPlanPng } from './sampleFiles';

const MIME_TYPES: Record<string, string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  csv: 'text/csv',
  txt: 'text/plain',
};

const FORECAST = 'Month,Revenue,Costs\nJanuary,182000,141000\nFebruary,196500,143200\nMarch,231000,158900\n';
const RUN_OF_SHOW = [
  'Launch evening',
  '',
  '17:30  Doors open, badges at the front desk',
  '18:15  Welcome from Maya',
  '18:30  Product tour with Tomás',
  '19:00  Customer panel, hosted by Priya',
  '19:40  Food and demos',
  '21:30  Close. The venue needs the room back by 22:00.',
].join('\n');

async function addFile(
  device: MemberDevice,
  name: string,
  content: string | Uint8Array,
  { ageInDays, ...options }: NewFileOptions & { ageInDays: number },
): Promise<string> {
  const { files } = device.session;
  const file = await device.createLocalFile(name, content, MIME_TYPES[name.split('.').at(-1) ?? '']);
  const fileId = await files.uploadFile(file, options);
  await files.records.update(fileId, { modifiedAt: Date.now() - ageInDays * DAY_MS });
  return fileId;
}

export async function seedFiles({ maya, dana, priya, yuki }: Company): Promise<void> {
  const { files } = maya.session;
  const launchId = await files.createFolder('Launch');
  const pressId = await files.createFolder('Press kit', launchId);
  const contractsId = await files.createFolder('Contracts');
  await addFile(maya, 'Venue contract.pdf', createPdf('Venue hire agreement'), {
    parentId: contractsId,
    ageInDays: 6,
  });
  await addFile(maya, 'Catering terms.pdf', createPdf('Catering terms'), {
    parentId: contractsId,
    ageInDays: 12,
  });
  await addFile(maya, 'Run of show.txt', RUN_OF_SHOW, { parentId: launchId, ageInDays: 1 });
  await addFile(maya, 'Press release.pdf', createPdf('Alder Works launches'), {
    parentId: pressId,
    ageInDays: 2,
  });
  await addFile(maya, 'Forecast-Q1.csv', FORECAST, { ageInDays: 0 });
  await addFile(maya, 'Countersigned-agreement.pdf', createPdf('Countersigned agreement'), { ageInDays: 2 });
  // Image decoders go by the content, so a PNG serves where a device would make a JPEG.
  const thumbnail = drawFloorPlanPng(128).toString('base64');
  await addFile(maya, 'Venue-floor-plan.png', drawFloorPlanPng(800), { thumbnail, ageInDays: 5 });
  await addFile(maya, 'Board-pack.pdf', createPdf('Board pack'), { ageInDays: 9 });
  await files.trash([await addFile(maya, 'Forecast-draft.csv', FORECAST, { ageInDays: 14 })]);
  await files.share(contractsId, [dana.account.memberId, priya.account.memberId]);

  const brandId = await yuki.session.files.createFolder('Brand');
  const guidelinesId = await addFile(yuki, 'Brand guidelines.pdf', createPdf('Brand guidelines'), {
    parentId: brandId,
    ageInDays: 20,
  });
  await yuki.session.files.share(brandId, [maya.account.memberId]);
  const budgetId = await addFile(dana, 'Launch budget.csv', 'Item,Amount\nVenue,8400\nCatering,5200\n', {
    ageInDays: 3,
  });
  await dana.session.files.share(budgetId, [maya.account.memberId]);

  // A folder's contents are shared by the owner's device after its queue is empty.
  await waitUntil(
    () => files.entries.get(guidelinesId) && dana.session.files.getDescendantIds(contractsId).length === 2,
  );
}
