const SUBDOMAIN_MAX_LENGTH = 40;

function getAsciiWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

export function suggestSubdomain(workspaceName: string): string {
  return getAsciiWords(workspaceName).join('-').slice(0, SUBDOMAIN_MAX_LENGTH).replace(/-$/, '');
}

export function suggestLocalPart(displayName: string): string {
  return getAsciiWords(displayName)[0] ?? '';
}
