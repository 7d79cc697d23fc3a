import {randomUUID} from 'node:crypto';

import {submitEntriesCall} from '../../domain/entries/calls';
import type {EntryInput} from '../../domain/entries/entryInput';
import {savePrescriptionCall} from '../../domain/prescriptions/calls';
import {addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/time/duration';
import {getLocalDate} from '../../domain/time/zone';
import type {MeasurementInput} from '../../domain/vitals/measurement';
import type {MemberCaller} from '../backend/directServer';
import {DEMO_TIMEZONE, type DemoHome} from './demoHome';
import {DEMO_NOTES, DEMO_VITALS, type DemoSet} from './demoRecords';
import type {DemoResidentKey} from './demoResidents';

const NEWEST_READING_AGE_MS = 28 * MINUTE_MS;
const WEIGHING_INTERVAL_DAYS = 14;

const submitEntries = async (
  {server}: DemoHome,
  author: MemberCaller,
  entries: EntryInput[],
): Promise<void> => {
  const {results} = await server.call(author, submitEntriesCall, {entries});
  const rejected = results.find(result => result.outcome === 'rejected');
  if (rejected) {
    throw new Error(`submitEntries rejected a demo entry with reason ${rejected.reason}`);
  }
};

const listVitalEntries = ({now, residentIds}: DemoHome, key: DemoResidentKey): EntryInput[] => {
  const {dailySets, dailyGlucose = [], weights} = DEMO_VITALS[key];

  const buildStamp = (daysAgo: number) => ({
    clientId: randomUUID(),
    residentId: residentIds[key],
    at: addMilliseconds(now, -NEWEST_READING_AGE_MS - daysAgo * DAY_MS).toISOString(),
  });

  const buildReading = (measurement: MeasurementInput, daysAgo: number): EntryInput => ({
    ...buildStamp(daysAgo),
    ...measurement,
    kind: 'vital',
  });

  const buildSet = (
    [systolic, diastolic, pulse, temp, spo2, resp]: DemoSet,
    daysAgo: number,
  ): EntryInput[] => {
    const measurements: MeasurementInput[] = [
      {type: 'bp', value1: systolic, value2: diastolic},
      {type: 'pulse', value1: pulse},
      {type: 'temp', value1: temp},
      {type: 'spo2', value1: spo2},
      {type: 'resp', value1: resp},
    ];
    const readings = measurements.map(measurement => buildReading(measurement, daysAgo));
    const readingIds = readings.map(reading => reading.clientId);
    return [
      ...readings,
      {
        ...buildStamp(daysAgo),
        kind: 'news2',
        readingIds,
        isOnOxygen: false,
        consciousness: 'alert',
      },
    ];
  };

  return [
    ...dailySets.flatMap(buildSet),
    ...dailyGlucose.map((value1, daysAgo) =>
      buildReading({type: 'glucose', value1, unit: 'g/L'}, daysAgo),
    ),
    ...weights.map((value1, index) =>
      buildReading({type: 'weight', value1}, 1 + index * WEIGHING_INTERVAL_DAYS),
    ),
  ];
};

/** Gives the doctor's review list a course that is about to end. */
const prescribeShortCourse = ({server, members, now, residentIds}: DemoHome): Promise<unknown> =>
  server.call(members.doctor, savePrescriptionCall, {
    residentId: residentIds.giulia,
    drug: 'Cefixime',
    strength: '400 mg',
    dose: '1 tablet',
    route: 'oral',
    slots: ['evening'],
    startDate: getLocalDate(now, DEMO_TIMEZONE),
    doseCount: 2,
  });

export const seedRecords = async (home: DemoHome): Promise<void> => {
  const {server, members, now, residentIds} = home;
  server.setNow(now);

  const vitalCalls = (Object.keys(DEMO_VITALS) as DemoResidentKey[]).map(key =>
    submitEntries(home, members.nurse, listVitalEntries(home, key)),
  );
  const noteCalls = DEMO_NOTES.map(({resident, author, hoursAgo, ...content}) =>
    submitEntries(home, members[author], [
      {
        ...content,
        kind: 'note',
        clientId: randomUUID(),
        residentId: residentIds[resident],
        at: addMilliseconds(now, -hoursAgo * HOUR_MS).toISOString(),
      },
    ]),
  );
  await Promise.all([...vitalCalls, ...noteCalls, prescribeShortCourse(home)]);
};
