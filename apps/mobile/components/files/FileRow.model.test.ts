import { ROOT_LISTINGS } from '@waxwing/client/files/fileTree';
import { DAY_MS } from '@waxwing/core/limits';
import { expect, it } from 'vitest';
import { describeFile } from './FileRow.model';

type Described = Parameters<typeof describeFile>[0];

const NOW = 100 * DAY_MS;
const file: Described = {
  kind: 'file',
  sizeBytes: 96,
  modifiedAt: NOW,
  trashedAt: null,
  sharedWith: [],
  listingKey: ROOT_LISTINGS.own,
};
const formatters = { formatSize: (sizeBytes: number) => `${sizeBytes} B`, formatListTime: () => 'Fri' };

it.each<[Partial<Described>, string]>([
  [{}, '96 B, Fri'],
  [{ kind: 'folder', sharedWith: ['dana', 'priya'] }, '1 item, shared with 2'],
  [{ listingKey: ROOT_LISTINGS.shared }, '96 B, from Dana'],
  [{ trashedAt: NOW - 2 * DAY_MS }, '96 B, deleted in 28 days'],
  [{ trashedAt: NOW - 31 * DAY_MS }, '96 B, deleted today'],
])('describes %j as "%s"', (fields, expected) => {
  expect(
    describeFile({ ...file, ...fields }, { childCount: 1, ownerName: 'Dana', now: NOW }, formatters),
  ).toBe(expected);
});
