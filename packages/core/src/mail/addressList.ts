import { removeDuplicates } from '../arrays';
import { emailAddressSchema } from '../emailAddress';

export interface ParsedAddressList {
  addresses: string[];
  /** The entries that hold no valid address, as they were typed. */
  invalidEntries: string[];
}

/** A quoted name can contain a separator: `"Okafor, Maya" <maya@alder.example>`. */
const LIST_ENTRY = /(?:"[^"]*"|[^,;\n\r\t])+/g;

function getEntryCandidates(entry: string): string[] {
  const bracketed = Array.from(entry.matchAll(/<([^<>]*)>/g), ([, address = '']) => address);
  if (bracketed.length > 0) return bracketed;
  const words = entry.split(/\s+/).filter((word) => word.includes('@'));
  return words.length > 0 ? words : [entry];
}

/** Reads addresses as people type or paste them: with or without names, by comma, semicolon or line. */
export function parseAddressList(text: string): ParsedAddressList {
  const entries = (text.match(LIST_ENTRY) ?? []).map((entry) => entry.trim()).filter(Boolean);
  const addresses: string[] = [];
  const invalidEntries: string[] = [];
  for (const [entryIndex, entry] of entries.entries()) {
    // Outlook copies `Okafor, Maya <maya@alder.example>` without quotation marks.
    const isSurname = !entry.includes('@') && /^[^<@]+</.test(entries[entryIndex + 1] ?? '');
    if (isSurname) continue;
    for (const candidate of getEntryCandidates(entry)) {
      const result = emailAddressSchema.safeParse(candidate.replace(/^mailto:/i, ''));
      if (result.success) addresses.push(result.data);
      else invalidEntries.push(candidate);
    }
  }
  return { addresses: removeDuplicates(addresses), invalidEntries };
}
