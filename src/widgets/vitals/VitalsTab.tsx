import {orderBy} from 'es-toolkit';
import {useState} from 'react';

import type {Resident} from '../../../domain/residents/resident';
import {type LatestVitals, listLatestVitals} from '../../../domain/vitals/latestVitals';
import {VITAL_TYPES, type VitalType} from '../../../domain/vitals/vitalTypes';
import {useLatestVitals} from '../../features/vitals/useReadings';
import {LoadStatus} from '../../shared/ui/DataView';
import {LatestVitalTiles} from './LatestVitalTiles';
import {News2Card} from './News2Card';
import {VitalHistory} from './VitalHistory';

/** Prefers an abnormal type, and then the one measured last. */
const getDefaultType = (latestVitals: LatestVitals): VitalType =>
  orderBy(listLatestVitals(latestVitals), ['abnormal', 'takenAt'], ['desc', 'desc'])[0]?.type ??
  'bp';

type VitalsTabProps = {
  resident: Resident;
  /** The chart to open first. It can come from a link, so it may be any text. */
  vitalType?: string;
};

export const VitalsTab = ({resident, vitalType}: VitalsTabProps) => {
  const {source, latestVitals} = useLatestVitals(resident.id);
  const [chosenType, setChosenType] = useState<VitalType>();
  const linkedType = VITAL_TYPES.find(candidate => candidate === vitalType);
  const type = chosenType ?? linkedType ?? getDefaultType(latestVitals);

  return (
    <>
      {source.hasError && <LoadStatus source={source} />}
      <LatestVitalTiles latestVitals={latestVitals} selectedType={type} onSelect={setChosenType} />
      <VitalHistory resident={resident} type={type}>
        <News2Card resident={resident} />
      </VitalHistory>
    </>
  );
};
