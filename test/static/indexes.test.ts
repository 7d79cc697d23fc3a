import {getRequiredIndex, listRequiredIndexes} from '../../dev/backend/requiredIndexes';
import config from '../../firestore.indexes.json';

const collection = {path: 'notes'};

test('firestore.indexes.json has the index of every query (update it with "npm run indexes")', () => {
  expect(config.indexes).toEqual(listRequiredIndexes());
});

test('equality filters alone need no composite index', () => {
  expect(
    getRequiredIndex({
      collection,
      filters: [
        ['facilityId', '==', 'a'],
        ['kind', '==', 'care'],
      ],
    }),
  ).toBeNull();
});

test('an equality filter with an order needs a composite index', () => {
  const index = getRequiredIndex({
    collection,
    filters: [['facilityId', '==', 'a']],
    orderBy: [['createdAt', 'desc']],
  });
  expect(index.fields).toEqual([
    {fieldPath: 'facilityId', order: 'ASCENDING'},
    {fieldPath: 'createdAt', order: 'DESCENDING'},
  ]);
});
