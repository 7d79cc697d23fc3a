import {sortCriticalFirst} from './urgency';

test('a critical alert precedes newer routine ones, which keep their order', () => {
  const alerts = ['weightLoss', 'missedDose', 'news2'].map(kind => ({kind}));

  expect(sortCriticalFirst(alerts).map(({kind}) => kind)).toEqual([
    'news2',
    'weightLoss',
    'missedDose',
  ]);
});
