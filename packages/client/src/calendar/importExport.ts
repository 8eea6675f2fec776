import { deriveEventId } from '@waxwing/core/calendar/event';
import type { CalendarEvent, EventFields, Person } from '@waxwing/core/calendar/schema';
import { getDeviceTimeZone } from '@waxwing/core/calendar/timeZones';
import { AppError } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import { mapInSlices, type ProgressOptions } from '../async';
import type { LocalFile } from '../services';
import type { SessionContext } from '../sessionContext';
import type { Collection } from '../sync/collection';
import type { GroupIndex } from '../sync/groupIndex';
import { writeTemporaryFile } from '../temporaryFile';
import { readCalendarContents, writeCalendarText, type CalendarContents } from './calendarFiles';

const EXPORT_FILE_NAME = 'Calendar.ics';

/** `events` holds only those that the calendar lacks. */
export interface ImportPreview extends CalendarContents {
  duplicateCount: number;
}

export interface ImportExport {
  previewImport(file: LocalFile, options?: ProgressOptions): Promise<ImportPreview>;
  /** Invites nobody. After a cancellation, the events so far stay and a second import adds the rest. */
  importEvents(events: readonly EventFields[], options?: ProgressOptions): Promise<void>;
  /** Every event as iCalendar text. */
  exportText(): Promise<string>;
  /** The same text in a temporary file, for the share sheet. */
  exportFile(): Promise<LocalFile>;
}

export function createImportExport(
  { services, identity, sync, members }: SessionContext,
  events: Collection<CalendarEvent>,
  uidIndex: GroupIndex<CalendarEvent>,
): ImportExport {
  const { fileSystem, crypto, clock } = services;
  const { memberId } = identity;

  function getOwner({ ownerId }: CalendarEvent): Person | null {
    const member = members.get(ownerId);
    return member ? { email: member.email, name: member.displayName } : null;
  }

  async function exportText(): Promise<string> {
    await Promise.all([events.waitUntilLoaded(), members.waitUntilLoaded()]);
    return writeCalendarText(events.getAll(), { memberId, now: clock.now(), getOwner });
  }

  return {
    async previewImport(file, options) {
      if (file.sizeBytes > limits.importFileBytes) {
        throw new AppError('calendar-file-too-large', `sizeBytes ${file.sizeBytes} exceeds importFileBytes`);
      }
      const bytes = await fileSystem.readBytes(file.uri, 0, file.sizeBytes);
      const contents = await readCalendarContents(bytes, getDeviceTimeZone(), options);
      await events.waitUntilLoaded();
      const newEvents = contents.events.filter(({ uid }) => uidIndex.getGroup(uid).length === 0);
      return { ...contents, events: newEvents, duplicateCount: contents.events.length - newEvents.length };
    },
    async importEvents(importedEvents, options) {
      const ownAddress = members.get(memberId)?.email;
      await mapInSlices(
        importedEvents,
        async (slice) => {
          const changes = slice.map(async (event) => {
            const organizer = event.organizer?.email === ownAddress ? null : event.organizer;
            return events.buildCreate(
              { ...event, organizer },
              { id: await deriveEventId(crypto, memberId, event.uid) },
            );
          });
          await sync.commit(await Promise.all(changes));
          return [];
        },
        options,
      );
    },
    exportText,
    async exportFile() {
      return writeTemporaryFile(services, {
        name: EXPORT_FILE_NAME,
        mime: 'text/calendar',
        text: await exportText(),
      });
    },
  };
}
