import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {useFormat} from '../../features/localisation/useFormat';
import {RowsCard} from '../../shared/ui/Card';
import {LabeledValue} from '../../shared/ui/LabeledValue';

type ProfileTabProps = {resident: Resident};

export const ProfileTab = ({resident}: ProfileTabProps) => {
  const {t} = useTranslation('residents');
  const {formatDate} = useFormat();

  return (
    <RowsCard>
      <LabeledValue label={t('fields.birthDate')} value={formatDate(resident.birthDate)} />
      <LabeledValue label={t('fields.admittedAt')} value={formatDate(resident.admittedAt)} />
      <LabeledValue label={t('fields.history')} value={resident.history || t('nothingRecorded')} />
      <LabeledValue
        label={t('fields.emergencyNotes')}
        value={resident.emergencyNotes || t('nothingRecorded')}
      />
    </RowsCard>
  );
};
