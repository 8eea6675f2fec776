export const tasksErrorMessages = {
  'assignee-without-access':
    'The assignee cannot see this list. Share the list with them, or choose someone else.',
  'task-list-deleted': 'This list was deleted.',
};
