export const transferErrorMessages = {
  'imap-login-refused':
    'The server did not accept this username and password. Many providers need an app password.',
  'imap-unreachable': 'This server could not be reached. Check its name and try again.',
  'imap-throttled': 'This provider limits how much mail can be downloaded in a day. Try again tomorrow.',
  'imap-host-private': 'This server is on a private network. Import an mbox file from it instead.',
  'imap-insecure': 'This server did not offer a secure connection, so your password was not sent.',
  'import-not-mail': 'This file is not mail. Choose an mbox or .eml file, and unpack a .zip first.',
  'import-interrupted': 'The import was interrupted too often. Start it again to bring in the rest.',
};
