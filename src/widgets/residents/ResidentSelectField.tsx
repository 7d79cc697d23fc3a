import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {useAllResidents} from '../../features/api/residentsApi';
import {useFormat} from '../../features/localisation/useFormat';
import type {FieldProps} from '../../shared/ui/fields/FieldFrame';
import {SelectField} from '../../shared/ui/fields/SelectField';

/** The value of the "All residents" option. */
export const ALL_RESIDENTS: string = '';

type ResidentSelectFieldProps = Omit<FieldProps<string>, 'label'> & {hasAllOption?: boolean};

/** Selects a current or former resident by id. */
export const ResidentSelectField = ({hasAllOption, ...fieldProps}: ResidentSelectFieldProps) => {
  const {t} = useTranslation(['billing', 'residents']);
  const {joinParts} = useFormat();
  const residents = useAllResidents().data ?? [];

  const getLabel = ({fullName, room, status}: Resident): string =>
    joinParts(
      fullName,
      status === 'active' ? room && t('residents:roomNumber', {room}) : t('formerResident'),
    );

  const options = [
    ...(hasAllOption ? [{value: ALL_RESIDENTS, label: t('allResidents')}] : []),
    ...residents.map(resident => ({value: resident.id, label: getLabel(resident)})),
  ];
  return <SelectField {...fieldProps} label={t('fields.resident')} options={options} />;
};
