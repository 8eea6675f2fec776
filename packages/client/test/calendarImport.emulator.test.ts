import { encodeUtf8 } from '@waxwing/core/encoding';
import { buildCalendarText, buildEventForm } from '@waxwing/dev/testing/calendar';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { afterAll, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());
const [maya] = (await createTestWorkspace(backend)).devices;

describe('import', () => {
  it('adds nothing the second time', async () => {
    const { calendar } = maya.session;
    const text = buildCalendarText(
      'PUBLISH',
      ['UID:imported', 'DTSTART:20300107T090000Z'],
      ['SUMMARY:No UID', 'DTSTART:20300108T090000Z'],
    );
    const file = await maya.createLocalFile('Work.ics', encodeUtf8(text));
    await calendar.importEvents((await calendar.previewImport(file)).events);
    await maya.waitUntilReplayed();
    expect(await calendar.previewImport(file)).toEqual({ events: [], duplicateCount: 2, skipped: [] });
  });

  it('reads every event of an export', async () => {
    const { calendar } = maya.session;
    await calendar.createEvent(buildEventForm({ title: 'Forecast review' }));
    const preview = await calendar.previewImport(await calendar.exportFile());
    expect(preview).toEqual({ events: [], duplicateCount: calendar.events.getAll().length, skipped: [] });
  });
});
