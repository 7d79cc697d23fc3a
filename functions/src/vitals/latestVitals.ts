import {omit} from 'es-toolkit';

import {FAMILY_SUMMARIES} from '../../../domain/family/familySummary';
import {addLatestVital, type LatestVitals} from '../../../domain/vitals/latestVitals';
import {queryUnstruckReadings} from '../../../domain/vitals/queries';
import type {VitalReading} from '../../../domain/vitals/vitalReading';
import type {EntryContext} from '../entries/entryProcessor';
import {requireDocument} from '../store/operation';
import {listNewest} from './listNewest';

const removeStruckReading = async (
  {changes}: EntryContext,
  latestVitals: LatestVitals,
  reading: VitalReading,
): Promise<LatestVitals> => {
  if (latestVitals[reading.type]?.id !== reading.id) {
    return latestVitals;
  }
  const otherTypes = omit(latestVitals, [reading.type]);
  const [replacement] = await listNewest(changes, queryUnstruckReadings(reading), 1);
  return replacement ? addLatestVital(otherTypes, replacement) : otherTypes;
};

/** Stages the latest vitals that follow from `reading`, which was just added or struck. */
export const updateLatestVitals = async (
  context: EntryContext,
  reading: VitalReading,
): Promise<LatestVitals> => {
  const summary = await requireDocument(context, FAMILY_SUMMARIES, reading.residentId);
  const latestVitals = reading.isStruck
    ? await removeStruckReading(context, summary.latestVitals, reading)
    : addLatestVital(summary.latestVitals, reading);
  context.changes.save(FAMILY_SUMMARIES, {...summary, latestVitals});
  return latestVitals;
};
