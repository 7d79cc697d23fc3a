import {sortBy} from 'es-toolkit';

import {queryLastGivenDose} from '../../../../domain/doses/queries';
import type {SlotTimes} from '../../../../domain/facility/slots';
import {
  formatMedicineName,
  hasCourseEnded,
  type Medicine,
  type Prescription,
} from '../../../../domain/prescriptions/prescription';
import {queryAllPrescriptions} from '../../../../domain/prescriptions/queries';
import {queryLastPrnEntry} from '../../../../domain/prn/queries';
import {addMilliseconds, DAY_MS} from '../../../../domain/time/duration';
import type {Cell, Table} from '../../pdf/table';
import type {FacilityOperation} from '../../store/operation';
import type {Wording} from '../../wording/createWording';
import {describeDuration, describeRegimen} from '../doses/describeRegimen';
import {describeMedicine, formatRoute} from '../doses/doseText';

const RECENTLY_ENDED_MS = 7 * DAY_MS;

type GivenDose = {at: Date; medicine: Medicine};

export type TransferOrder = {order: Prescription; isCurrent: boolean; lastGiven?: GivenDose};

const hasEnded = (order: Prescription, at: Date, timezone: string): boolean =>
  (order.stoppedAt !== null && order.stoppedAt <= at) || hasCourseEnded(order, at, timezone);

/** Reads both kinds of dose, because an edit can turn a scheduled order into a PRN one. */
const findLastGivenDose = async (
  {changes}: FacilityOperation,
  order: Prescription,
): Promise<GivenDose | undefined> => {
  const scope = {facilityId: order.facilityId, prescriptionId: order.id};
  const [doses, prnEntries] = await Promise.all([
    changes.list(queryLastGivenDose(scope)),
    changes.list(queryLastPrnEntry(scope)),
  ]);
  const givenDoses: GivenDose[] = [
    ...doses.map(dose => ({at: dose.recordedAt ?? dose.scheduledAt, medicine: dose})),
    ...prnEntries.map(entry => ({at: entry.at, medicine: entry})),
  ];
  return sortBy(givenDoses, ['at']).at(-1);
};

/** Loads the resident's current orders, and those that ended in the last seven days. */
export const loadTransferOrders = async (
  operation: FacilityOperation,
  residentId: string,
): Promise<TransferOrder[]> => {
  const {changes, facility, now} = operation;
  const cutoff = addMilliseconds(now, -RECENTLY_ENDED_MS);
  const orders = await changes.list(queryAllPrescriptions({facilityId: facility.id, residentId}));
  return Promise.all(
    sortBy(orders, ['prn', order => order.drug.toLowerCase()])
      .filter(order => !hasEnded(order, cutoff, facility.timezone))
      .map(async order => ({
        order,
        isCurrent: order.status === 'active' && !hasEnded(order, now, facility.timezone),
        lastGiven: await findLastGivenDose(operation, order),
      })),
  );
};

/** Also states the dose that was given, if the order has changed since. */
const describeLastGiven = (wording: Wording, {order, lastGiven}: TransferOrder): Cell => {
  if (!lastGiven) {
    return {text: wording.terms.residents.nothingRecorded, color: 'muted'};
  }
  const givenMedicine = describeMedicine(wording, lastGiven.medicine);
  return [
    {text: wording.formatInstant(lastGiven.at), isBold: true},
    {text: givenMedicine === describeMedicine(wording, order) ? '' : givenMedicine, color: 'amber'},
  ];
};

const describeStop = (wording: Wording, {stoppedAt, stopReason}: Prescription): string | null =>
  stoppedAt &&
  wording.joinParts(
    wording.terms.doses.reasons.stopped,
    wording.formatInstant(stoppedAt),
    stopReason,
  );

export const buildOrderTable = (
  wording: Wording,
  transferOrders: TransferOrder[],
  slotTimes: SlotTimes,
): Table => {
  const {columns} = wording.terms.pdf;
  return {
    columns: [
      {heading: columns.medicine, weight: 40},
      {heading: columns.schedule, weight: 38},
      {heading: columns.lastGiven, weight: 22},
    ],
    rows: transferOrders.map(transferOrder => {
      const {order} = transferOrder;
      return {
        cells: [
          [
            {text: formatMedicineName(order), isBold: true},
            wording.joinParts(order.dose, formatRoute(wording, order.route), order.instructions),
          ],
          [
            describeRegimen(wording, order, slotTimes),
            {
              text: describeStop(wording, order) ?? describeDuration(wording, order),
              color: 'muted',
            },
          ],
          describeLastGiven(wording, transferOrder),
        ],
      };
    }),
  };
};
