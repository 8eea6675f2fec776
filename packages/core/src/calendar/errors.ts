export const calendarErrorMessages = {
  'calendar-file-unreadable': 'This is not a calendar file. Choose a file that ends in .ics.',
  'calendar-file-too-large': 'A calendar file can be up to 25 MB and hold up to 25,000 events.',
  'event-too-large': 'This series has too many separate changes. Edit this and following events instead.',
  'event-time-zone-unknown': 'The time zone is unknown.',
  'event-repeat-unsupported': 'The repeat rule is not supported.',
  'event-unreadable': 'A date or another detail is missing or damaged.',
};
