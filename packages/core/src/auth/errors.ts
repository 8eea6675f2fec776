export const authErrorMessages = {
  'code-incorrect': 'That code is not right. Check it and try again.',
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-attempts-exceeded': 'Too many wrong codes. Ask for a new one.',
  'code-limit-reached': 'Too many codes were sent to this address. Try again later.',
  'mail-not-delivered': 'We could not send mail to this address. Check it and try again.',
  'subdomain-taken': 'That subdomain is taken. Choose another.',
  'login-address-hosted': 'Use an address outside Waxwing, so your codes reach you when you are signed out.',
  'login-address-in-use': 'This address already signs in to a Waxwing account.',
  'passphrase-incorrect': 'Passphrase incorrect',
  'passphrase-attempts-exceeded': 'Too many attempts. Try again in an hour.',
  'recovery-code-incorrect': 'That recovery code is not right. Check it and try again.',
  'keys-already-set-up': 'Your keys are already set up. Enter your passphrase to restore them.',
};
