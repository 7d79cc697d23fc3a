import {randomUUID} from 'node:crypto';

import {submitEntriesCall} from '../../domain/entries/calls';
import {savePrescriptionCall} from '../../domain/prescriptions/calls';
import {addMilliseconds, HOUR_MS} from '../../domain/time/duration';
import {getLocalDate} from '../../domain/time/zone';
import type {MemberCaller} from '../backend/directServer';
import {DEMO_TIMEZONE, type DemoHome} from './demoHome';

/** Adds as-needed orders, one of them a controlled drug with a register. */
export const seedSpecialOrders = async ({
  server,
  members,
  residentIds,
  now,
}: DemoHome): Promise<void> => {
  const setHoursAgo = (hours: number): void =>
    server.setNow(addMilliseconds(now, -hours * HOUR_MS));

  const submitEntry = async (caller: MemberCaller, fields: object): Promise<string> => {
    const clientId = randomUUID();
    await server.call(caller, submitEntriesCall, {
      entries: [{...fields, clientId, at: server.getNow()}],
    });
    return clientId;
  };
  const submitWitnessed = async (fields: object): Promise<string> => {
    const stockEntryId = await submitEntry(members.nurse, fields);
    await submitEntry(members.care, {kind: 'witness', stockEntryId});
    return stockEntryId;
  };

  setHoursAgo(72);
  const asNeeded = {
    prn: true,
    slots: [],
    route: 'oral',
    startDate: getLocalDate(server.getNow(), DEMO_TIMEZONE),
    minIntervalHours: 4,
    maxPerDay: 4,
  };
  const paracetamol = await server.call(members.doctor, savePrescriptionCall, {
    ...asNeeded,
    residentId: residentIds.fatima,
    drug: 'Paracetamol',
    strength: '500 mg',
    dose: '2 tablets',
    indication: 'Knee pain',
  });
  const {prescriptionId} = await server.call(members.doctor, savePrescriptionCall, {
    ...asNeeded,
    residentId: residentIds.marie,
    drug: 'Oxycodone',
    strength: '5 mg',
    dose: '1 capsule',
    indication: 'Severe joint pain',
    unitsPerDose: 1,
  });
  await submitWitnessed({kind: 'stock', prescriptionId, movement: 'delivery', quantity: 28});

  for (const hours of [50, 20]) {
    setHoursAgo(hours);
    const prnEntryId = await submitWitnessed({
      kind: 'prn',
      prescriptionId,
      reason: 'Severe joint pain',
    });
    setHoursAgo(hours - 1);
    await submitEntry(members.nurse, {
      kind: 'prnEffect',
      prescriptionId,
      prnEntryId,
      effect: 'helped',
    });
  }

  setHoursAgo(0.7);
  await submitEntry(members.nurse, {
    kind: 'prn',
    prescriptionId: paracetamol.prescriptionId,
    reason: 'Knee pain',
  });
  setHoursAgo(0.2);
  await submitEntry(members.secondNurse, {
    kind: 'stock',
    prescriptionId,
    movement: 'count',
    quantity: 26,
  });
};
