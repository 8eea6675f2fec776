import { foldText } from '../matching';

/**
 * Headings of Google Contacts and of Outlook in English, German, French and Spanish, and those that
 * people type. They are matched in lower case without accents, digits, spaces or punctuation.
 */
const HEADING_PATTERNS = {
  fullName: /^(name|fullname|displayname|contactname|contact|anzeigename|nomcomplet|nombrecompleto)$/,
  givenName: /^(firstname|givenname|forename|vorname|prenom|nombre)$/,
  middleName: /^(middlename|additionalname|weiterevornamen|deuxiemeprenom|segundonombre)$/,
  familyName: /^(lastname|familyname|surname|nachname|nom|nomdefamille|apellidos?)$/,
  company: /^((company|organi[sz]ation)(name)?|firma|societe|entreprise|empresa|organizacion)$/,
  email:
    /^((work|home|business|personal|primary|secondary|other)?e?mail(address(es)?|adresse|value|s)?|adresse(demessagerie|email)|(direcciondel?)?correo(electronico)?)$/,
  phone:
    /^((work|home|business|mobile|cell|primary|other|car|office|companymain)?((tele)?phones?|tel|fax|pager|mobile|cell)(number|no|value)?|(mobil|auto)?telefon(geschaftlich|privat|firma|nummer)?|fax(geschaftlich|privat)|handy|telephone(bureau|domicile)|telmobile|telefono(deltrabajo|particular|movil)?)$/,
  notes: /^(notes?|comments?|notizen|notas)$/,
};

export type ColumnKind = keyof typeof HEADING_PATTERNS;

const COLUMN_KINDS = Object.keys(HEADING_PATTERNS) as ColumnKind[];

export function getColumnKind(heading: string): ColumnKind | undefined {
  const letters = foldText(heading).replace(/[^a-z@]/g, '');
  return COLUMN_KINDS.find((kind) => HEADING_PATTERNS[kind].test(letters));
}

/** A column that only describes another, such as `Phone 1 - Label`. */
export function isLabelColumn(heading: string): boolean {
  return /(label|type|display name)\s*$/i.test(heading);
}
