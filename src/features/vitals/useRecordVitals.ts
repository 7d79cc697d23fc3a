import {Refusal} from '../../../domain/calls/refusal';
import {getInstant} from '../../../domain/time/zone';
import {buildMeasurement} from '../../../domain/vitals/measurement';
import {
  parseAssessment,
  parseMeasurements,
  type VitalsFormValues,
} from '../../../domain/vitals/vitalsForm';
import {useServices} from '../../shared/ports/services';
import type {OutboxItem} from '../outbox/outboxRecord';
import {useEntryStamp, useOutbox} from '../outbox/useOutbox';
import {useFacility} from '../session/useSession';
import {useVitalText} from './useVitalText';

/** Returns a function that queues a form's entries, and resolves once they are on disk. */
export const useRecordVitals = (
  residentId: string,
): ((values: VitalsFormValues) => Promise<void>) => {
  const {formatReading, formatAssessment} = useVitalText();
  const {timezone} = useFacility();
  const {clock} = useServices();
  const outbox = useOutbox();
  const createStamp = useEntryStamp();

  const getTakenTime = ({isBackdated, date, time}: VitalsFormValues): Date => {
    const now = clock.getNow();
    const takenAt = isBackdated ? getInstant(date, time, timezone) : now;
    if (takenAt > now) {
      throw new Refusal('invalid-argument', 'futureTime', {field: 'time'});
    }
    return takenAt;
  };

  return async values => {
    const at = getTakenTime(values).toISOString();
    const items = parseMeasurements(values).map((measurement): OutboxItem => ({
      residentId,
      label: formatReading(buildMeasurement(measurement)),
      entry: {...createStamp(), ...measurement, kind: 'vital', residentId, at},
    }));

    const assessment = parseAssessment(values);
    if (assessment) {
      const readingIds = items.map(item => item.entry.clientId);
      items.push({
        residentId,
        label: formatAssessment(assessment),
        entry: {...createStamp(), ...assessment, kind: 'news2', residentId, at, readingIds},
      });
    }
    await outbox.enqueue(items);
  };
};
