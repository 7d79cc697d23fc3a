import {foldText} from '../text/search';

export const IMPORT_FIELDS = [
  'fullName',
  'firstName',
  'lastName',
  'birthDate',
  'room',
  'unit',
  'allergies',
  'history',
  'emergencyNotes',
  'admittedAt',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column by index. Null ignores the column. */
export type ColumnFields = (ImportField | null)[];

export const NAME_FIELDS: ImportField[] = ['fullName', 'firstName', 'lastName'];

/** Fields that can span several columns, such as "Drug allergies" and "Food allergies". */
const MULTI_COLUMN_FIELDS: ImportField[] = ['allergies', 'history', 'emergencyNotes'];

const MAX_HEADING_LENGTH = 100;

/** `name` is a heading whose meaning depends on the other name columns. */
type HeadingKind = ImportField | 'name';

// Matched against normalizeHeading's output, which has no spaces, accents or Arabic articles.
const HEADING_PATTERNS: [HeadingKind, RegExp][] = [
  ['fullName', /^(residents?)?fullname$|^nomcomplet$|^noms?(et)?prenoms?$|^prenoms?(et)?nom$/],
  ['fullName', /^اسم(كامل|بالكامل|ثلاثي|رباعي|(وال|و)?(لقب|نسب))$/],
  ['firstName', /^(first|given|fore|christian)names?$|^prenoms?(usuel)?$|^اسم(اول|شخصي)$/],
  ['lastName', /^(last|family|sur)name$|^nom(defamille|dusage|usuel)$/],
  ['lastName', /^(لقب|نسب|كنيه|شهره|اسم(عايله|عايلي|اخير))$/],
  ['name', /^((resident|patient|client)s?)?(names?)?$|^nameofresident$/],
  ['name', /^noms?(duresident|dupatient)?$|^(اسم)?(مقيم|نزيل|مريض)?$/],
  ['birthDate', /^(dateofbirth|birthdate|birthday|dob|born|bornon)$/],
  ['birthDate', /^(date(de)?)?naiss(ance)?$|^ddn$|^nee?le$|^(تاريخ)?(ميلاد|ولاده|ازدياد)$/],
  ['room', /^(bed)?room(no|number)?$|^((n|no|numero)(de)?)?(chambre|ch)(no?)?$|^(رقم)?غرفه$/],
  ['unit', /^(unit|wing|ward|floor|unite(devie)?|aile|etage|service|secteur)$/],
  ['unit', /^(وحده|جناح|طابق|قسم)$/],
  ['allergies', /allerg|حساسي/],
  ['history', /^(medical|health)?history$|^antecedents?(medicaux|desante)?$/],
  ['history', /^تاريخ(مرضي|صحي|طبي)$|^سوابق(مرضيه|طبيه|صحيه)?$/],
  ['emergencyNotes', /^emergencynotes?$|^(notes?|consignes?)durgence$|^ملاحظات(لل)?طواري$/],
  ['admittedAt', /^admitted(at|on)?$|^(dateof)?admission(date)?$|^dateadmitted$|^moveindate$/],
  ['admittedAt', /^(dated?)?(entree|admission)$|^(admise?|entree?)le$|^تاريخ(دخول|قبول|التحاق)$/],
];

const normalizeHeading = (heading: string): string =>
  foldText(heading.slice(0, MAX_HEADING_LENGTH))
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/#/g, 'no')
    .replace(/(^| )ال/g, '')
    .replace(/[^a-z\u0621-\u064A]/g, '');

const classifyHeading = (heading: string): HeadingKind | null => {
  const normalized = normalizeHeading(heading);
  const match = normalized && HEADING_PATTERNS.find(([, pattern]) => pattern.test(normalized));
  return match ? match[0] : null;
};

/** "Nom" is the last name beside "Prénom", and "Name" is the first name beside "Surname". */
const resolveNameField = (kinds: (HeadingKind | null)[]): ImportField | null => {
  if (kinds.includes('fullName')) {
    return null;
  }
  const hasFirstName = kinds.includes('firstName');
  if (hasFirstName === kinds.includes('lastName')) {
    return 'fullName';
  }
  return hasFirstName ? 'lastName' : 'firstName';
};

export const recognizeColumns = (headings: string[]): ColumnFields => {
  const kinds = headings.map(classifyHeading);
  const nameField = resolveNameField(kinds);
  const fields = kinds.map(kind => (kind === 'name' ? nameField : kind));
  return fields.map((field, index) => {
    const isFirstOccurrence = fields.indexOf(field) === index;
    return field && (isFirstOccurrence || MULTI_COLUMN_FIELDS.includes(field)) ? field : null;
  });
};

/** Assigns `field` to one column. A single-column field is removed from its previous column. */
export const assignColumn = (
  columns: ColumnFields,
  columnIndex: number,
  field: ImportField | null,
): ColumnFields =>
  columns.map((current, index) => {
    if (index === columnIndex) {
      return field;
    }
    return field && current === field && !MULTI_COLUMN_FIELDS.includes(field) ? null : current;
  });
