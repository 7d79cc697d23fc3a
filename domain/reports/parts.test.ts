import {countBy, range} from 'es-toolkit';

import {getPartNumber, MAX_LINES_PER_PART, planPartBoundaries} from './parts';

const buildResidents = count => range(count).map(index => ({id: `id${index}`, sortName: 'martin'}));

const countResidentsByPart = (residents, lineCount) => {
  const boundaries = planPartBoundaries(residents, lineCount);
  return countBy(residents, resident => getPartNumber(resident, boundaries));
};

test('a month of 22,000 doses for 60 residents is one part', () => {
  expect(countResidentsByPart(buildResidents(60), 22_000)).toEqual({1: 60});
});

test('a larger report is split evenly, even among residents with one name', () => {
  expect(countResidentsByPart(buildResidents(200), 2 * MAX_LINES_PER_PART + 1)).toEqual({
    1: 66,
    2: 67,
    3: 67,
  });
});

test('no part is empty', () => {
  expect(countResidentsByPart(buildResidents(2), 9 * MAX_LINES_PER_PART)).toEqual({1: 1, 2: 1});
});

test('a home without residents has no boundaries', () => {
  expect(planPartBoundaries([], 0)).toEqual([]);
});
