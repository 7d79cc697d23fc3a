import {addDays} from '../../../domain/time/localDate';
import {getLocalDate, getStartOfDay} from '../../../domain/time/zone';
import type {LatestVital} from '../../../domain/vitals/latestVitals';
import {queryReadingsOfType} from '../../../domain/vitals/queries';
import {findWeightLoss, LONGEST_WEIGHT_WINDOW_DAYS} from '../../../domain/vitals/weightLoss';
import {raiseAlert} from '../alerts/raiseAlert';
import type {EntryContext} from '../entries/entryProcessor';
import {withdrawAlert} from './withdrawAlert';

/** Raises or withdraws the alert of `latestWeight`. Any new or struck weight can change it. */
export const checkWeightLoss = async (
  context: EntryContext,
  latestWeight: LatestVital,
): Promise<void> => {
  const {changes, facility, resident} = context;
  const latestDate = getLocalDate(latestWeight.takenAt, facility.timezone);
  const since = getStartOfDay(addDays(latestDate, -LONGEST_WEIGHT_WINDOW_DAYS), facility.timezone);
  const weights = await changes.list(
    queryReadingsOfType({facilityId: facility.id, residentId: resident.id, type: 'weight', since}),
  );

  const unstruckWeights = weights.filter(weight => !weight.isStruck);
  const loss = findWeightLoss(latestWeight, unstruckWeights, facility.timezone);
  if (loss) {
    await raiseAlert(context, resident, latestWeight.id, {kind: 'weightLoss', details: loss});
  } else {
    await withdrawAlert(context, 'weightLoss', latestWeight.id);
  }
};
