const ALLOWED_URL = /^(https?:\/\/[^\s/]+\S*|mailto:\S+@\S+|tel:\S+)$/i;
const EMAIL_ADDRESS = /^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/;
const HOST_AND_PATH = /^[^\s@:/]+\.[^\s@:/]+(:\d+)?([/?#]\S*)?$/;

/** Completes what the user typed to a URL. Returns null for anything but a web, mail or phone link. */
export function toLinkUrl(input: string): string | null {
  const text = input.trim();
  if (ALLOWED_URL.test(text)) return text;
  if (EMAIL_ADDRESS.test(text)) return `mailto:${text}`;
  return HOST_AND_PATH.test(text) ? `https://${text}` : null;
}
