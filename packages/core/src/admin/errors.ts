export const adminErrorMessages = {
  'address-taken': 'That address is taken. Choose another.',
  'already-invited': 'Someone in this workspace already signs in with that address.',
  'invitation-not-delivered': 'The member was added, but the invitation could not be sent. Resend it.',
  'invitation-accepted': 'This person has already joined.',
  'last-admin': 'A workspace needs an admin. Make someone else an admin first.',
  'domain-not-allowed': 'That domain cannot be used. Enter one that your organisation owns.',
  'key-reset-outdated': 'This request was cancelled or replaced by a newer one.',
};
