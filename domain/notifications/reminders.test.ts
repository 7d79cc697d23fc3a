import {parseParisTime, TIMEZONE} from '../../test/support/time';
import {summarizeDoses} from '../doses/doseSummary';
import {DEFAULT_SLOT_TIMES} from '../facility/slots';
import {listReminderTimes} from './reminders';

const FACILITY = {timezone: TIMEZONE, slotTimes: DEFAULT_SLOT_TIMES};

const buildDose = (round, {localDate = '2027-01-11', state = 'due'} = {}) => ({
  round,
  localDate,
  state,
  scheduledAt: parseParisTime(`${localDate} ${DEFAULT_SLOT_TIMES[round]}`),
});

const listTimes = (dosesByResident, now) =>
  listReminderTimes(
    dosesByResident.map(doses => ({days: summarizeDoses(doses)})),
    FACILITY,
    parseParisTime(now),
  );

test('a round has one reminder, however many doses and residents it has', () => {
  const dosesByResident = Array(60).fill([buildDose('morning'), buildDose('morning')]);
  expect(listTimes(dosesByResident, '07:00')).toEqual([parseParisTime('08:00')]);
});

test('a round that has started has no reminder', () => {
  const doses = [buildDose('morning'), buildDose('evening')];
  expect(listTimes([doses], '08:00')).toEqual([parseParisTime('20:00')]);
});

test('a round without a due dose has no reminder', () => {
  expect(listTimes([[buildDose('morning', {state: 'held'})]], '07:00')).toEqual([]);
});

test.each([
  ['02:00', '02:00'],
  ['08:30', '08:00'],
  ['10:30', '10:30'],
])('a dose at %s has its reminder at %s', (doseTime, expected) => {
  const dose = {...buildDose('morning'), scheduledAt: parseParisTime(doseTime)};
  expect(listTimes([[dose]], '00:30')).toEqual([parseParisTime(expected)]);
});

test('reminders follow the facility’s clock across a daylight saving change', () => {
  const doses = ['2027-03-27', '2027-03-28'].map(localDate => buildDose('morning', {localDate}));
  expect(listTimes([doses], '2027-03-27 07:00')).toEqual([
    new Date('2027-03-27T07:00:00Z'),
    new Date('2027-03-28T06:00:00Z'),
  ]);
});
