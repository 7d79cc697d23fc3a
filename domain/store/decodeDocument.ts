import type {StoredDocument} from './collection';

const convertTimestamps = (value: unknown): unknown => {
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if ('toDate' in value && typeof value.toDate === 'function') {
    return value.toDate();
  }
  return Array.isArray(value) ? value.map(convertTimestamps) : convertFields(value);
};

const convertFields = (fields: object): Record<string, unknown> => {
  const converted: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(fields)) {
    converted[name] = convertTimestamps(value);
  }
  return converted;
};

/** Converts snapshot data from either Firebase SDK to a domain object with Date fields. */
export const decodeDocument = <T extends StoredDocument>(id: string, data: object): T =>
  ({...convertFields(data), id}) as T;
