import {queryLastGivenDose} from '../../../domain/doses/queries';
import {listGivenDoses} from '../../../domain/prescriptions/givenDoses';
import {
  checkOrder,
  listRelatedOrders,
  type OrderCheckInput,
} from '../../../domain/prescriptions/orderChecks';
import type {OrderWarning} from '../../../domain/prescriptions/prescription';
import {queryAllPrescriptions} from '../../../domain/prescriptions/queries';
import {queryLastPrnEntry} from '../../../domain/prn/queries';
import type {DoseChart} from '../doses/doseChart';

export const findOrderWarnings = async (
  {changes, facility, now, resident, scope}: DoseChart,
  input: Pick<OrderCheckInput, 'order' | 'prescriptionId' | 'occurrences'>,
): Promise<OrderWarning[]> => {
  const relatedOrders = listRelatedOrders(
    input.order.drug,
    await changes.list(queryAllPrescriptions(scope)),
  );
  const scopes = relatedOrders.map(({id}) => ({facilityId: facility.id, prescriptionId: id}));
  const [doses, prnEntries] = await Promise.all([
    Promise.all(scopes.map(orderScope => changes.list(queryLastGivenDose(orderScope)))),
    Promise.all(scopes.map(orderScope => changes.list(queryLastPrnEntry(orderScope)))),
  ]);
  const givenDoses = listGivenDoses(doses.flat(), prnEntries.flat());
  return checkOrder({
    ...input,
    allergies: resident.allergies,
    relatedOrders,
    givenDoses,
    facility,
    now,
  });
};
