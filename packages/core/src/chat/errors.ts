export const chatErrorMessages = {
  'chat-message-too-long': 'A message can have up to 10,000 characters.',
  'chat-attachments-too-large': 'A message can have up to 10 attachments and 25 MB in total.',
  'group-full': 'A group can have up to 100 members.',
  'group-changed': 'The group changed in the meantime. Try again.',
  'group-members-unconfirmed': 'Review who is in this group first.',
  'not-in-conversation': 'You are no longer in this conversation.',
  'recipient-removed': 'This person is no longer in the workspace.',
};
