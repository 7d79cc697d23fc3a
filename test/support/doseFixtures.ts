import {buildDose, planSchedule} from '../../domain/doses/doseGeneration';
import {DEFAULT_SLOT_TIMES} from '../../domain/facility/slots';
import {buildOrder, orderInputSchema} from '../../domain/prescriptions/orderInput';
import {ORDER} from './testHome';
import {parseParisTime, TIMEZONE} from './time';

export const FACILITY_TIMES = {timezone: TIMEZONE, slotTimes: DEFAULT_SLOT_TIMES};

export const PROPERTY_TEST_OPTIONS = {seed: 20270111, numRuns: 150};

/** A prescription that has been running since the start of January. */
export const buildPrescription = (overrides = {}) => ({
  ...buildOrder(
    orderInputSchema.parse({...ORDER, residentId: 'resident', startDate: '2027-01-01'}),
    null,
    null,
  ),
  id: 'order',
  facilityId: 'facility',
  version: 1,
  orderedAt: parseParisTime('2027-01-01 07:00'),
  lastDoseAt: null,
  warnings: [],
  overrideReason: null,
  ...overrides,
});

/** The prescription's doses from `now` to the horizon. */
export const buildDoses = (
  prescription,
  now = parseParisTime('00:00'),
  facility = FACILITY_TIMES,
) =>
  planSchedule({regimen: prescription, facility, now, retainedDoses: []}).occurrences.map(
    occurrence => buildDose(prescription, occurrence, facility),
  );
