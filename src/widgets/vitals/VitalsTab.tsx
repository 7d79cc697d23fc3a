import {orderBy} from 'es-toolkit';
import {useState} from 'react';

import type {Resident} from '../../../domain/residents/resident';
import {DAY_MS, getElapsedMs} from '../../../domain/time/duration';
import {type LatestVital, listLatestVitals} from '../../../domain/vitals/latestVitals';
import {VITAL_TYPES, type VitalType} from '../../../domain/vitals/vitalTypes';
import {useLatestVitals} from '../../features/vitals/useReadings';
import {useNow} from '../../shared/hooks/useNow';
import {LoadStatus} from '../../shared/ui/DataView';
import {LatestVitalTiles} from './LatestVitalTiles';
import {News2Card} from './News2Card';
import {News2Notice} from './News2Notice';
import {VitalHistory} from './VitalHistory';

/** Prefers a type that was abnormal in the last 24 hours, and then the one measured last. */
const getDefaultType = (readings: LatestVital[], now: Date): VitalType => {
  const newestFirst = orderBy(readings, ['takenAt', 'abnormal'], ['desc', 'desc']);
  const recentAbnormal = newestFirst.find(
    reading => reading.abnormal && getElapsedMs(reading.takenAt, now) <= DAY_MS,
  );
  return (recentAbnormal ?? newestFirst[0])?.type ?? 'bp';
};

type VitalsTabProps = {
  resident: Resident;
  /** The chart to open first. It can come from a link, so it may be any text. */
  vitalType?: string;
};

export const VitalsTab = ({resident, vitalType}: VitalsTabProps) => {
  const {source, latestVitals} = useLatestVitals(resident.id);
  const now = useNow();
  const [chosenType, setChosenType] = useState<VitalType>();
  const latestReadings = listLatestVitals(latestVitals);
  const linkedType = VITAL_TYPES.find(candidate => candidate === vitalType);
  const type = chosenType ?? linkedType ?? getDefaultType(latestReadings, now);

  if (source.data === undefined && latestReadings.length === 0) {
    return <LoadStatus source={source} />;
  }
  return (
    <>
      {source.hasError && <LoadStatus source={source} />}
      <News2Notice residentId={resident.id} />
      <LatestVitalTiles latestVitals={latestVitals} selectedType={type} onSelect={setChosenType} />
      <VitalHistory resident={resident} type={type}>
        <News2Card resident={resident} />
      </VitalHistory>
    </>
  );
};
