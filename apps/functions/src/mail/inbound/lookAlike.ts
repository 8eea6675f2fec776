import { domainToASCII, domainToUnicode } from 'node:url';
import { removeDuplicates } from '@waxwing/core/arrays';
import { getAddressDomain } from '@waxwing/core/emailAddress';
import { getNameKey, getSkeleton } from '@waxwing/core/mail/nameKey';
import { diffTexts } from '@waxwing/core/mail/textDifference';
import type { PhishWarning } from '@waxwing/core/mail/schema';

export interface KnownPerson {
  name: string;
  emails: string[];
  memberId: string | null;
  contactId: string | null;
}

export interface Sender {
  fromAddr: string;
  fromName: string;
  isAuthenticated: boolean;
}

export interface KnownIdentities {
  workspaceDomains: string[];
  /** The members, then the contacts. Those who match the sender by neither name nor address can be left out. */
  people: KnownPerson[];
}

const ADDRESS_IN_NAME = /[^\s<>()"',;:@]+@[^\s<>()"',;:@]+\.\p{L}{2,}/u;
/** Below this length, swapping two letters often gives another real name. */
const MIN_SWAPPED_NAME_LENGTH = 8;

/** The keys of a display name with and without additions such as `(CEO)`, `, CEO`, `- Finance` or an address. */
export function getSenderNameKeys(fromName: string): string[] {
  const bareName = fromName.replace(ADDRESS_IN_NAME, '').replace(/[([].*|\s[-–|]\s.*/, '');
  // A single word before a comma is a surname, and the rest is not a title.
  const untitledName = /^([^,\s]+ [^,]+),/.exec(bareName)?.[1] ?? bareName;
  return removeDuplicates([fromName, bareName, untitledName].map(getNameKey)).filter(Boolean);
}

function getAddressInName(fromName: string): string | undefined {
  return ADDRESS_IN_NAME.exec(fromName.normalize('NFKC'))?.[0].toLowerCase();
}

function replaceDomain(address: string, domain: string): string {
  return `${address.slice(0, address.lastIndexOf('@'))}@${domain}`;
}

/** Every address whose owner `findPhishWarning` looks up for this sender. */
export function getRelatedAddresses({ fromAddr, fromName }: Sender, workspaceDomains: string[]): string[] {
  const imitatedAddresses = workspaceDomains.map((domain) => replaceDomain(fromAddr, domain));
  return removeDuplicates([fromAddr, ...imitatedAddresses, getAddressInName(fromName) ?? fromAddr]);
}

function hasSwappedLetters(first: string, second: string): boolean {
  const { firstRest, secondRest } = diffTexts(first, second);
  return firstRest.length === 2 && firstRest.reverse().join('') === secondRest.join('');
}

/** A swap can change the order of a key's sorted words, so only the words that differ are compared. */
function isSwappedNameKey(senderKey: string, key: string): boolean {
  if (key.length < MIN_SWAPPED_NAME_LENGTH || senderKey.length !== key.length) return false;
  const [senderWords, words] = [senderKey.split(' '), key.split(' ')];
  const senderRest = senderWords.filter((word) => !words.includes(word)).join(' ');
  const rest = words.filter((word) => !senderWords.includes(word)).join(' ');
  // A key spells `m` as `rn`, so a swap with an `m` moves three of its characters.
  return (
    hasSwappedLetters(senderRest, rest) ||
    hasSwappedLetters(senderRest.replaceAll('rn', 'm'), rest.replaceAll('rn', 'm'))
  );
}

function isWithinOneEdit(first: string, second: string): boolean {
  const { firstRest, secondRest } = diffTexts(first, second);
  return Math.max(firstRest.length, secondRest.length) <= 1 || hasSwappedLetters(first, second);
}

function isAtDomain(address: string, domain: string): boolean {
  const toAscii = (name: string): string => domainToASCII(name) || name;
  return `.${toAscii(getAddressDomain(address))}`.endsWith(`.${toAscii(domain)}`);
}

function resemblesDomain(address: string, domain: string): boolean {
  const toUnicode = (name: string): string => domainToUnicode(name) || name;
  const realDomain = toUnicode(domain);
  const labels = toUnicode(getAddressDomain(address)).split('.');
  // `mail.aider.example` imitates `alder.example` as well as `aider.example` does.
  return labels
    .map((_label, labelIndex) => labels.slice(labelIndex).join('.'))
    .some((suffix) => isWithinOneEdit(suffix, realDomain) || getSkeleton(suffix) === getSkeleton(realDomain));
}

function findNamesakes({ fromName }: Sender, people: KnownPerson[]): KnownPerson[] {
  const senderKeys = getSenderNameKeys(fromName);
  return people.filter(({ name, emails }) => {
    const key = getNameKey(name);
    const isSameName = senderKeys.some((senderKey) => senderKey === key || isSwappedNameKey(senderKey, key));
    return isSameName && emails.length > 0;
  });
}

function buildPersonWarning(kind: PhishWarning['kind'], person: KnownPerson, address?: string): PhishWarning {
  const { name, emails, memberId, contactId } = person;
  return { kind, expectedName: name, expectedAddress: address ?? emails[0] ?? '', memberId, contactId };
}

function buildAddressWarning(
  kind: PhishWarning['kind'],
  address: string,
  people: KnownPerson[],
): PhishWarning {
  const person = people.find(({ emails }) => emails.includes(address));
  if (person) return buildPersonWarning(kind, person, address);
  return { kind, expectedName: null, expectedAddress: address, memberId: null, contactId: null };
}

/** Returns why the sender looks like someone they are not, or null. */
export function findPhishWarning(
  sender: Sender,
  { workspaceDomains, people }: KnownIdentities,
): PhishWarning | null {
  const { fromAddr, fromName, isAuthenticated } = sender;
  if (workspaceDomains.some((domain) => isAtDomain(fromAddr, domain))) {
    return isAuthenticated ? null : buildAddressWarning('ownDomain', fromAddr, people);
  }
  if (isAuthenticated && people.some(({ emails }) => emails.includes(fromAddr))) return null;

  const namesakes = findNamesakes(sender, people);
  const isNamesakesDomain = namesakes.some(({ emails }) =>
    emails.some((email) => isAtDomain(fromAddr, getAddressDomain(email))),
  );
  if (namesakes[0] && !isNamesakesDomain) {
    const contactId = namesakes.find((person) => person.contactId !== null)?.contactId ?? null;
    return { ...buildPersonWarning('name', namesakes[0]), contactId };
  }

  const imitatedDomain = workspaceDomains.find((domain) => resemblesDomain(fromAddr, domain));
  if (imitatedDomain !== undefined) {
    return buildAddressWarning('domain', replaceDomain(fromAddr, imitatedDomain), people);
  }

  const hiddenAddress = getAddressInName(fromName);
  if (hiddenAddress !== undefined && !isAtDomain(fromAddr, getAddressDomain(hiddenAddress))) {
    return buildAddressWarning('addressInName', hiddenAddress, people);
  }
  return null;
}
