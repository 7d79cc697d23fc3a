import {queryPrescriptionDoses} from '../../../domain/doses/queries';
import {getReplanningStartDate, replanDoses} from '../../../domain/doses/replanning';
import {checkOrder, listRelatedOrders} from '../../../domain/prescriptions/orderChecks';
import type {Order, OrderWarning} from '../../../domain/prescriptions/prescription';
import {queryAllPrescriptions} from '../../../domain/prescriptions/queries';
import type {Occurrence} from '../../../domain/prescriptions/regimen';
import type {Resident} from '../../../domain/residents/resident';
import {useNow} from '../../shared/hooks/useNow';
import {combineSources, type Loadable} from '../../shared/ui/DataView';
import {useLiveQuery} from '../api/live/useLive';
import {useLastGivenDoses} from '../api/prescriptionsApi';
import {useFacility, useToday} from '../session/useSession';

export type OrderPreview = {
  occurrences: Occurrence[];
  lastDoseAt: Date | null;
  warnings: OrderWarning[];
};

/** Runs the server's planning and safety checks on an order that is not saved yet. */
export const useOrderPreview = (
  order: Order,
  prescriptionId: string | null,
  resident: Resident,
): Loadable<OrderPreview> => {
  const facility = useFacility();
  const now = useNow();
  const today = useToday();
  const facilityId = facility.id;

  const prescriptions = useLiveQuery(queryAllPrescriptions({facilityId, residentId: resident.id}));
  const relatedOrders = listRelatedOrders(order.drug, prescriptions.data ?? []);
  const givenDoses = useLastGivenDoses(relatedOrders.map(({id}) => id));
  const fromDate = getReplanningStartDate(order, today);
  const storedDoses = useLiveQuery(
    prescriptionId ? queryPrescriptionDoses({facilityId, prescriptionId, fromDate}) : null,
  );

  const buildPreview = (): OrderPreview | undefined => {
    if (!prescriptions.data || !givenDoses.data || !storedDoses.data) {
      return undefined;
    }
    const {occurrences, lastDoseAt} = replanDoses(order, storedDoses.data, facility, now);
    const warnings = checkOrder({
      order,
      prescriptionId,
      occurrences,
      allergies: resident.allergies,
      relatedOrders,
      givenDoses: givenDoses.data,
      facility,
      now,
    });
    return {occurrences, lastDoseAt, warnings};
  };

  return combineSources(buildPreview(), [prescriptions, givenDoses, storedDoses]);
};
