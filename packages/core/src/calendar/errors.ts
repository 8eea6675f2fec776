export const calendarErrorMessages = {};
