import {randomUUID} from 'node:crypto';

import type {DoseEvent} from '../../domain/doses/dose';
import type {DoseEntryInput} from '../../domain/doses/doseEntryInput';
import {getDisplayState} from '../../domain/doses/doseTiming';
import {queryRoundDoses} from '../../domain/doses/queries';
import {submitEntriesCall} from '../../domain/entries/calls';
import {DEFAULT_SLOT_TIMES} from '../../domain/facility/slots';
import {savePrescriptionCall} from '../../domain/prescriptions/calls';
import {listRounds} from '../../domain/round/round';
import {addMilliseconds, DAY_MS, MINUTE_MS} from '../../domain/time/duration';
import {addDays} from '../../domain/time/localDate';
import {getLocalDate} from '../../domain/time/zone';
import {DEMO_TIMEZONE, type DemoHome} from './demoHome';
import {DEMO_ORDERS} from './demoOrders';
import type {DemoResidentKey} from './demoResidents';

const HISTORY_DAYS = 5;
const FACILITY_TIMES = {timezone: DEMO_TIMEZONE, slotTimes: DEFAULT_SLOT_TIMES};

const prescribeOrders = async (
  {server, members, residentIds}: DemoHome,
  residentKey: DemoResidentKey,
): Promise<void> => {
  const startDate = getLocalDate(server.getNow(), DEMO_TIMEZONE);
  for (const order of DEMO_ORDERS[residentKey]) {
    await server.call(members.doctor, savePrescriptionCall, {
      residentId: residentIds[residentKey],
      dose: '1 tablet',
      route: 'oral',
      startDate,
      ...order,
    });
  }
};

/** A round under way: Odette is done first, only Edith runs late, and yesterday has one miss. */
const isLeftUnrecorded = (dose: DoseEvent, {now, residentIds}: DemoHome): boolean => {
  const yesterday = addDays(getLocalDate(now, DEMO_TIMEZONE), -1);
  if (dose.drug === 'Latanoprost' && dose.localDate === yesterday) {
    return true;
  }
  const state = getDisplayState(dose, now);
  if (state === 'late') {
    return dose.residentId === residentIds.edith;
  }
  return state === 'due' && dose.residentId !== residentIds.odette;
};

const buildEntry = (dose: DoseEvent, index: number): DoseEntryInput => {
  const isRefused = dose.drug === 'Tiotropium' && Number(dose.localDate.slice(-2)) % 3 !== 0;
  return {
    clientId: randomUUID(),
    kind: 'dose',
    doseEventId: dose.id,
    at: addMilliseconds(dose.scheduledAt, (3 + index * 2) * MINUTE_MS).toISOString(),
    ...(isRefused ? {state: 'refused', reason: 'declined'} : {state: 'given'}),
  };
};

export const seedMedication = async (home: DemoHome): Promise<void> => {
  const {server, members, facilityId, now} = home;
  const orderedAt = addMilliseconds(now, -HISTORY_DAYS * DAY_MS);
  server.setNow(orderedAt);
  await Promise.all(
    Object.keys(DEMO_ORDERS).map(key => prescribeOrders(home, key as DemoResidentKey)),
  );

  for (const round of listRounds(orderedAt, now, FACILITY_TIMES)) {
    const doses = await server.list(queryRoundDoses({facilityId, ...round}));
    const entries = doses
      .filter(dose => !isLeftUnrecorded(dose, home))
      .map(buildEntry)
      .filter(entry => new Date(entry.at) < now);
    const lastEntryTime = entries
      .map(entry => entry.at)
      .sort()
      .at(-1);
    if (lastEntryTime) {
      server.setNow(new Date(lastEntryTime));
      const nurse = round.slot === 'evening' ? members.secondNurse : members.nurse;
      await server.call(nurse, submitEntriesCall, {entries});
    }
  }
};
