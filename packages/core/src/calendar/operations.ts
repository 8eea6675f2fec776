export const calendarOperations = {};
