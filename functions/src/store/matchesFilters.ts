import type {QueryFilter} from '../../../domain/store/query';

const getComparable = (value: unknown): string | number =>
  value instanceof Date ? value.getTime() : (value as string | number);

const matchesFilter = (document: object, [field, operator, operand]: QueryFilter): boolean => {
  const value: unknown = Reflect.get(document, field);
  const actual = getComparable(value);
  const expected = getComparable(operand);
  switch (operator) {
    case '==':
      return actual === expected;
    case 'in':
      return Array.isArray(operand) && operand.includes(value);
    case 'array-contains':
      return Array.isArray(value) && value.includes(operand);
    case '<':
      return value !== null && actual < expected;
    case '<=':
      return value !== null && actual <= expected;
    case '>':
      return value !== null && actual > expected;
    case '>=':
      return value !== null && actual >= expected;
  }
};

/** Evaluates query filters against a document that is not committed yet. */
export const matchesFilters = (document: object, filters: readonly QueryFilter[]): boolean =>
  filters.every(filter => matchesFilter(document, filter));
