import { z } from 'zod';
import { splitIntoTokens } from './tokens';

export const MAX_QUERY_LENGTH = 200;
const MAX_TOKEN_LENGTH = 1000;

/** Tokens that must follow each other. With `isPrefix`, the last one can be the start of a longer token. */
const phraseSchema = z.object({
  tokens: z
    .array(
      z
        .string()
        .regex(/^[a-z0-9\u0080-\uffff]+$/)
        .max(MAX_TOKEN_LENGTH),
    )
    .min(1)
    .max(MAX_QUERY_LENGTH),
  isPrefix: z.boolean(),
});
const phrasesSchema = z.array(phraseSchema).max(MAX_QUERY_LENGTH);

/** The conditions that the server can check. An item must meet all of them. */
export const metadataQuerySchema = z.object({
  phrases: phrasesSchema,
  senders: phrasesSchema,
  recipients: phrasesSchema,
  /** Inclusive. */
  startAt: z.number().nullable(),
  /** Exclusive. */
  endAt: z.number().nullable(),
});

export type Phrase = z.infer<typeof phraseSchema>;
export type MetadataQuery = z.infer<typeof metadataQuerySchema>;

export interface SearchQuery extends MetadataQuery {
  labels: Phrase[];
  hasAttachment: boolean;
  /** An operator whose value could not be read, and which is ignored. */
  invalidOperator: 'has' | 'before' | 'after' | null;
}

const OPERATOR_NAMES = 'from|to|label|has|before|after';
/** Spaces can precede the value, unless another operator follows them. */
const OPERATOR = `(${OPERATOR_NAMES}):(?: +(?! |(?:${OPERATOR_NAMES}):))?`;
/** Phone keyboards type curly quotes. A quote that is not closed yet extends to the end. */
const VALUE = /["“”„]([^"“”„]*)(["“”„])?|([^\s"“”„]+)/.source;
const QUERY_PART = new RegExp(`(?:${OPERATOR})?(?:${VALUE}|(?<=:))`, 'gi');
const DATE = /^(\d{4})(?:[-/](\d{1,2})(?:[-/](\d{1,2}))?)?$/;

/** The start of a day, month or year in the device's time zone. */
function parseDate(text: string): number | null {
  const [, year, month = '1', day = '1'] = DATE.exec(text) ?? [];
  const date = new Date(Number(year), Number(month) - 1, Number(day));
  return date.getMonth() === Number(month) - 1 ? date.getTime() : null;
}

function addPhrase(phrases: Phrase[], text: string, isPrefix: boolean): void {
  // Folding can expand one character into many.
  const tokens = splitIntoTokens(text)
    .slice(0, MAX_QUERY_LENGTH)
    .map((token) => token.slice(0, MAX_TOKEN_LENGTH));
  if (tokens.length > 0) phrases.push({ tokens, isPrefix });
}

export function parseQuery(text: string): SearchQuery {
  const query: SearchQuery = {
    phrases: [],
    senders: [],
    recipients: [],
    startAt: null,
    endAt: null,
    labels: [],
    hasAttachment: false,
    invalidOperator: null,
  };
  for (const [, name, quoted, closingQuote, word] of text.slice(0, MAX_QUERY_LENGTH).matchAll(QUERY_PART)) {
    const operator = name?.toLowerCase();
    const value = quoted ?? word ?? '';
    const isPrefix = closingQuote === undefined;
    if (operator === 'before' || operator === 'after') {
      const time = parseDate(value);
      if (time === null) query.invalidOperator = operator;
      else query[operator === 'after' ? 'startAt' : 'endAt'] = time;
    } else if (operator === 'has') {
      if (value !== '' && 'attachments'.startsWith(value.toLowerCase())) query.hasAttachment = true;
      else query.invalidOperator = operator;
    } else if (operator === 'from') addPhrase(query.senders, value, isPrefix);
    else if (operator === 'to') addPhrase(query.recipients, value, isPrefix);
    else if (operator === 'label') addPhrase(query.labels, value, isPrefix);
    else addPhrase(query.phrases, value, isPrefix);
  }
  return query;
}

export function isEmptyQuery({ phrases, senders, recipients, labels, ...query }: SearchQuery): boolean {
  const hasPhrases = [phrases, senders, recipients, labels].some(({ length }) => length > 0);
  return !hasPhrases && !query.hasAttachment && query.startAt === null && query.endAt === null;
}
