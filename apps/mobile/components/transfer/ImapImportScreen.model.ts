const HOSTS_BY_DOMAIN = new Map([
  ['gmail.com', 'imap.gmail.com'],
  ['googlemail.com', 'imap.gmail.com'],
  ['icloud.com', 'imap.mail.me.com'],
  ['me.com', 'imap.mail.me.com'],
  ['yahoo.com', 'imap.mail.yahoo.com'],
  ['aol.com', 'imap.aol.com'],
  ['fastmail.com', 'imap.fastmail.com'],
]);

/** Empty for an unknown domain: a guess would send the password to a server that the user did not name. */
export function suggestHost(user: string): string {
  const [, domain = ''] = user.trim().toLowerCase().split('@');
  return HOSTS_BY_DOMAIN.get(domain) ?? '';
}
