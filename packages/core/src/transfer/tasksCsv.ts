import Papa from 'papaparse';
import type { Task } from '../tasks/schema';

const COLUMNS = ['List', 'Title', 'Status', 'Priority', 'Due', 'Assignee', 'Created'];
const STATUS_NAMES = { open: 'Open', in_progress: 'In progress', done: 'Done' };
const PRIORITY_NAMES = { low: 'Low', normal: 'Normal', high: 'High' };
/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export interface ExportedTask extends Task {
  listName: string;
  assigneeName: string;
}

function formatDue({ dueAt, hasDueTime }: Task): string {
  if (dueAt === null) return '';
  const dateTime = new Date(dueAt).toISOString();
  return hasDueTime ? dateTime : dateTime.slice(0, 'YYYY-MM-DD'.length);
}

export function serializeTasksCsv(tasks: readonly ExportedTask[]): string {
  const data = tasks.map((task) => [
    task.listName,
    task.title,
    STATUS_NAMES[task.status],
    PRIORITY_NAMES[task.priority],
    formatDue(task),
    task.assigneeName,
    new Date(task.createdAt).toISOString(),
  ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: true });
}
