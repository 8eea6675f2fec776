export const mailErrorMessages = {
  'mail-already-sent': 'This message has already been sent.',
  'mail-attachments-too-large': 'Attachments can be up to 25 MB in total.',
  'mail-draft-too-long': 'This message is too long. Attach the text as a file instead.',
  'mail-too-many-recipients': 'A message can have up to 100 recipients.',
  'mail-no-recipients': 'Add at least one recipient.',
  'mail-hourly-limit': 'You can write to 500 outside recipients per hour. This message will be sent later.',
  'mail-recipient-unavailable': 'A recipient is no longer in your workspace.',
  'mail-schedule-too-far': 'Choose a time within the next 30 days.',
  'mail-sender-not-allowed': 'You can no longer send from that address. Choose another.',
  'mail-label-exists': 'You already have a label with that name.',
  'mail-too-many-rules': 'You can have up to 200 rules. Delete one first.',
  'mail-unsubscribe-failed': 'The sender did not accept the request. Try again later.',
};
