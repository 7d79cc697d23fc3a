import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {isInRound, type Round} from '../../../domain/round/round';
import {useResidentDoses} from '../../features/api/dosesApi';
import {useFormat} from '../../features/localisation/useFormat';
import {DataView} from '../../shared/ui/DataView';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {DoseRows} from '../medication/DoseRows';
import {ResidentIdentity} from '../residents/ResidentIdentity';

type WeekCellSheetProps = {resident: Resident; round: Round; onClose: () => void};

export const WeekCellSheet = ({resident, round, onClose}: WeekCellSheetProps) => {
  const {t} = useTranslation();
  const {formatDay, joinParts} = useFormat();
  const source = useResidentDoses(resident.id, round.localDate);

  return (
    <Sheet
      title={joinParts(upperFirst(formatDay(round.localDate)), t(`slots.${round.slot}`))}
      onClose={onClose}
    >
      <ResidentIdentity resident={resident} />
      <DataView source={source}>
        {doses => (
          <DoseRows resident={resident} doses={doses.filter(dose => isInRound(dose, round))} />
        )}
      </DataView>
    </Sheet>
  );
};
