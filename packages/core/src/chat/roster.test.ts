import { describe, expect, it } from 'vitest';
import type { GroupChange } from './group';
import { computeRoster, type AuthenticatedGroupEvent } from './roster';

function buildEvent(
  sequence: number,
  senderId: string,
  kind: Exclude<GroupChange['kind'], 'renamed'>,
  changedIds: string[],
  memberIds: string[],
): AuthenticatedGroupEvent {
  const change = { kind, title: 'Team', memberIds: changedIds };
  return {
    id: `${sequence}-${senderId}`,
    senderId,
    content: { sequence, change, group: { title: 'Team', memberIds } },
  };
}

function getMemberIds(...events: AuthenticatedGroupEvent[]): string[] {
  return computeRoster(events, 'me').memberIds;
}

const creation = buildEvent(1, 'ann', 'created', ['ann', 'me', 'bob'], ['ann', 'me', 'bob']);
const removal = buildEvent(2, 'ann', 'removed', ['bob'], ['ann', 'me']);

describe('computeRoster', () => {
  it("starts at a later member's own addition", () => {
    expect(getMemberIds(buildEvent(7, 'ann', 'added', ['me'], ['ann', 'bob', 'me']))).toEqual([
      'ann',
      'bob',
      'me',
    ]);
  });

  it('is empty without an event that adds this member', () => {
    expect(getMemberIds(buildEvent(7, 'ann', 'added', ['bob'], ['ann', 'me', 'bob']))).toEqual([]);
  });

  it('orders events by their authenticated sequence', () => {
    expect(getMemberIds(removal, creation)).toEqual(['ann', 'me']);
  });

  it('ignores a removed member who adds themselves again', () => {
    expect(
      getMemberIds(creation, removal, buildEvent(3, 'bob', 'added', ['bob'], ['ann', 'me', 'bob'])),
    ).toEqual(['ann', 'me']);
  });

  it('adds nobody through a removal', () => {
    expect(getMemberIds(creation, buildEvent(2, 'ann', 'removed', ['bob'], ['ann', 'me', 'eve']))).toEqual([
      'ann',
      'me',
    ]);
  });

  it.each([0, 2])("adds no member for an outsider's invitation at sequence %i", (sequence) => {
    expect(getMemberIds(creation, buildEvent(sequence, 'eve', 'added', ['me'], ['eve', 'me']))).toEqual([
      'me',
    ]);
  });

  it('starts again when this member returns', () => {
    const departure = buildEvent(2, 'me', 'removed', ['me'], ['ann', 'bob']);

    expect(getMemberIds(creation, departure, buildEvent(9, 'cy', 'added', ['me'], ['cy', 'me']))).toEqual([
      'cy',
      'me',
    ]);
  });

  it('keeps a removed member as the author of their earlier messages', () => {
    expect(computeRoster([creation, removal], 'me').authorIds).toContain('bob');
  });
});
