import {uniq} from 'es-toolkit';
import fc from 'fast-check';

import {
  buildDoses,
  buildPrescription,
  FACILITY_TIMES,
  PROPERTY_TEST_OPTIONS,
} from '../../test/support/doseFixtures';
import {parseParisTime} from '../../test/support/time';
import {DEFAULT_SLOT_TIMES, SLOTS} from '../facility/slots';
import {addMilliseconds, DAY_MS} from '../time/duration';
import {listTimezones} from '../time/zone';
import {buildDose, buildTopUpDoses, getHorizonDate} from './doseGeneration';
import {replanDoses} from './replanning';

const scenarioArbitrary = fc.record({
  now: fc.date({min: new Date('2027-01-02'), max: new Date('2027-12-31'), noInvalidDate: true}),
  facility: fc
    .constantFrom(...listTimezones())
    .map(timezone => ({timezone, slotTimes: DEFAULT_SLOT_TIMES})),
  prescription: fc
    .record({
      slots: fc.subarray([...SLOTS], {minLength: 1}),
      customTimes: fc.subarray(['00:00', '02:30', '08:00', '23:30']),
      everyDays: fc.integer({min: 1, max: 4}),
    })
    .map(buildPrescription),
});

const listIds = doses => doses.map(dose => dose.id).sort();

const assertForAllScenarios = check =>
  fc.assert(fc.property(scenarioArbitrary, check), PROPERTY_TEST_OPTIONS);

test('generating twice, in any zone, adds nothing', () => {
  assertForAllScenarios(({now, facility, prescription}) => {
    const doses = buildDoses(prescription, now, facility);
    const {occurrences, retainedDoses} = replanDoses(prescription, doses, facility, now);
    const regenerated = occurrences.map(occurrence =>
      buildDose(prescription, occurrence, facility),
    );
    expect(listIds([...retainedDoses, ...regenerated])).toEqual(uniq(listIds(doses)));
  });
});

test('no dose is generated into the past', () => {
  assertForAllScenarios(({now, facility, prescription}) => {
    expect(buildDoses(prescription, now, facility).filter(dose => dose.scheduledAt < now)).toEqual(
      [],
    );
  });
});

test('a top-up three days later gives the same future doses as a new order', () => {
  assertForAllScenarios(({now, facility, prescription}) => {
    const later = addMilliseconds(now, 3 * DAY_MS);
    const generatedThrough = getHorizonDate(now, facility.timezone);
    const doses = [
      ...buildDoses(prescription, now, facility),
      ...buildTopUpDoses({prescription, facility, now: later, generatedThrough}),
    ];
    expect(listIds(doses.filter(dose => dose.scheduledAt >= later))).toEqual(
      listIds(buildDoses(prescription, later, facility)),
    );
  });
});

test('a first dose now is the only dose that day of a once-daily order', () => {
  const now = parseParisTime('07:00');
  const prescription = buildPrescription({slots: ['evening'], firstDoseAt: now, doseCount: 3});
  expect(buildDoses(prescription, now).map(dose => dose.scheduledAt)).toEqual([
    now,
    parseParisTime('2027-01-12 20:00'),
    parseParisTime('2027-01-13 20:00'),
  ]);
});

test('replanning a finished course keeps the time of its last dose', () => {
  const prescription = buildPrescription({doseCount: 2});
  const now = parseParisTime('2027-01-20 10:00');
  expect(replanDoses(prescription, buildDoses(prescription), FACILITY_TIMES, now)).toMatchObject({
    occurrences: [],
    lastDoseAt: parseParisTime('2027-01-12 08:00'),
  });
});
