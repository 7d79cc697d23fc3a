import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {LabeledValue} from '../../shared/ui/LabeledValue';
import {ProfilePhotoButton} from '../photos/ProfilePhotoButton';
import {ContactsCard} from './ContactsCard';
import {ResidentStatusActions} from './ResidentStatusActions';
import {type DisplayedField, useProfileText} from './useProfileText';

type ProfileTabProps = {resident: Resident};

export const ProfileTab = ({resident}: ProfileTabProps) => {
  const {t} = useTranslation('residents');
  const formatField = useProfileText();

  const renderSection = (caption: string, fields: DisplayedField[]) => (
    <CaptionedGroup caption={caption}>
      <RowsCard>
        {fields.map(field => (
          <LabeledValue
            key={field}
            label={t(`fields.${field}`)}
            value={formatField(resident, field)}
          />
        ))}
      </RowsCard>
    </CaptionedGroup>
  );

  return (
    <>
      {renderSection(t('sections.health'), [
        'allergies',
        'resuscitation',
        'emergencyNotes',
        'history',
      ])}
      <ContactsCard contacts={resident.contacts} />
      {renderSection(t('sections.details'), ['birthDate', 'room', 'unit', 'admittedAt'])}
      <ProfilePhotoButton resident={resident} />
      <ResidentStatusActions resident={resident} />
    </>
  );
};
