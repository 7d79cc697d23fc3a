import {compact} from 'es-toolkit';

import {calculateNews2, isNews2Part, type News2Result} from '../../../domain/vitals/news2';
import {
  getFlaggedTime,
  NEWS2_SCORES,
  NEWS2_TRENDS,
  type News2Score,
} from '../../../domain/vitals/news2Score';
import {queryCompleteScores} from '../../../domain/vitals/queries';
import {VITAL_READINGS, type VitalReading} from '../../../domain/vitals/vitalReading';
import {raiseAlert} from '../alerts/raiseAlert';
import type {EntryContext} from '../entries/entryProcessor';
import {listNewest} from './listNewest';
import {withdrawAlert} from './withdrawAlert';

const listScorableReadings = async (
  {changes, resident}: EntryContext,
  readingIds: string[],
): Promise<VitalReading[]> => {
  const readings = await Promise.all(readingIds.map(id => changes.get(VITAL_READINGS, id)));
  return compact(readings).filter(
    reading => reading.residentId === resident.id && !reading.isStruck && isNews2Part(reading.type),
  );
};

const updateTrend = async ({changes, facility, resident}: EntryContext): Promise<void> => {
  const scope = {facilityId: facility.id, residentId: resident.id};
  const [latest = null, previous = null] = await listNewest(changes, queryCompleteScores(scope), 2);
  const flaggedAt = getFlaggedTime({latest, previous});
  changes.save(NEWS2_TRENDS, {...scope, id: resident.id, latest, previous, flaggedAt});
};

/** Scores a set from its stored readings, with its trend and alert. Requires lockVitals first. */
export const writeScore = async (
  context: EntryContext,
  fields: Omit<News2Score, keyof News2Result | 'isComplete'>,
): Promise<void> => {
  const readings = await listScorableReadings(context, fields.readingIds);
  const {points, total, trigger} = calculateNews2({...fields, readings});
  context.changes.save(NEWS2_SCORES, {
    ...fields,
    readingIds: readings.map(reading => reading.id),
    points,
    total,
    trigger,
    isComplete: total !== null,
  });
  await updateTrend(context);

  await withdrawAlert(context, 'news2', fields.id);
  if (trigger) {
    const details = {total, trigger, takenAt: fields.takenAt};
    await raiseAlert(context, context.resident, fields.id, {kind: 'news2', details});
  }
};
