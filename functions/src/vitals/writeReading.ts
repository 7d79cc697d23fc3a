import {VITAL_READINGS, type VitalReading} from '../../../domain/vitals/vitalReading';
import type {EntryContext} from '../entries/entryProcessor';
import {checkWeightLoss} from './checkWeightLoss';
import {updateLatestVitals} from './latestVitals';

/** The one way to add or strike a reading. Requires lockVitals first. */
export const writeReading = async (context: EntryContext, reading: VitalReading): Promise<void> => {
  context.changes.save(VITAL_READINGS, reading);
  const {weight} = await updateLatestVitals(context, reading);
  if (reading.type === 'weight' && weight) {
    await checkWeightLoss(context, weight);
  }
};
