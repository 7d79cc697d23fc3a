import type {StoredDocument} from './collection';

/** Works in place, since a large home's snapshot has hundreds of thousands of values. */
const convertTimestamps = (container: Record<string, unknown>): void => {
  for (const key of Object.keys(container)) {
    const value = container[key];
    if (value === null || typeof value !== 'object') {
      continue;
    }
    if ('toDate' in value && typeof value.toDate === 'function') {
      container[key] = value.toDate();
    } else {
      convertTimestamps(value as Record<string, unknown>);
    }
  }
};

/** Turns the result of either Firebase SDK's `data()` into a domain object with Date fields. */
export const decodeDocument = <T extends StoredDocument>(
  id: string,
  data: Record<string, unknown>,
): T => {
  convertTimestamps(data);
  data.id = id;
  return data as T;
};
