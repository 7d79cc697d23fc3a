import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {useResidentDoses} from '../../features/api/dosesApi';
import {useToday} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {DoseRows} from './DoseRows';

type MedicationsTabProps = {resident: Resident};

export const MedicationsTab = ({resident}: MedicationsTabProps) => {
  const {t} = useTranslation('doses');
  const todaysDoses = useResidentDoses(resident.id, useToday());

  return (
    <CaptionedGroup caption={t('today.title')}>
      <DataView source={todaysDoses}>
        {doses => (
          <Card>
            {doses.length === 0 && (
              <AppText color="muted" isCentered>
                {t('today.empty')}
              </AppText>
            )}
            <DoseRows resident={resident} doses={doses} />
          </Card>
        )}
      </DataView>
    </CaptionedGroup>
  );
};
