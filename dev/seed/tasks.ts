import type { NewTask } from '@waxwing/client/tasks/tasksFeature';
import { getDay } from '@waxwing/core/calendar/days';
import { getDeviceTimeZone, toTimestamp } from '@waxwing/core/calendar/timeZones';
import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { createDueDateOnDay, type DueDate } from '@waxwing/core/tasks/dueDate';

import type { MemberDevice } from '../testing/testDevice';
import type { Company } from './company';

function getMemberId({ account }: MemberDevice): string {
  return account.memberId;
}

async function seedList(
  owner: MemberDevice,
  name: string,
  members: MemberDevice[],
  newTasks: NewTask[],
): Promise<void> {
  const { tasks } = owner.session;
  const listId = await tasks.createList(name);
  await tasks.shareList(listId, members.map(getMemberId));
  for (const task of newTasks) await tasks.createTask({ ...task, listId });
  await owner.waitUntilReplayed();
}

export async function seedTasks({ maya, dana, priya, tomas, yuki }: Company): Promise<void> {
  const timeZone = getDeviceTimeZone();
  const today = getDay(Date.now(), timeZone);
  const getDueDate = (dayOffset: number): DueDate => createDueDateOnDay(today + dayOffset);
  const dueThisAfternoon = { dueAt: toTimestamp(today * DAY_MS + 17 * HOUR_MS, timeZone), hasDueTime: true };

  await maya.session.tasks.createTask({ title: 'Review the board pack', ...getDueDate(2), priority: 'high' });
  await maya.session.tasks.createTask({ title: 'Renew my passport' });
  await seedList(
    maya,
    'Launch',
    [priya, tomas, yuki],
    [
      { title: 'Pay the venue deposit', ...getDueDate(-3), priority: 'high', assigneeId: getMemberId(maya) },
      {
        title: 'Approve the print proofs',
        ...dueThisAfternoon,
        status: 'in_progress',
        assigneeId: getMemberId(yuki),
      },
      { title: 'Send the press kit', ...getDueDate(0), assigneeId: getMemberId(maya) },
      { title: 'Book travel for the team', ...getDueDate(10), assigneeId: getMemberId(tomas) },
      { title: 'Order name badges', ...getDueDate(17), priority: 'low' },
      { title: 'Confirm the date', ...getDueDate(-1), status: 'done', assigneeId: getMemberId(priya) },
    ],
  );
  await seedList(
    dana,
    'Quarter close',
    [maya, priya],
    [
      { title: 'Sign off the Q1 forecast', ...getDueDate(4), assigneeId: getMemberId(maya) },
      {
        title: 'Chase the two late invoices',
        ...getDueDate(1),
        status: 'in_progress',
        assigneeId: getMemberId(priya),
      },
      { title: 'File the VAT return', ...getDueDate(24), assigneeId: getMemberId(dana) },
    ],
  );
}
