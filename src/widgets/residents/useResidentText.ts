import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {getAgeInYears} from '../../../domain/time/localDate';
import {getLocalDate} from '../../../domain/time/zone';
import {useFormat} from '../../features/localisation/useFormat';
import {useFacility, useToday} from '../../features/session/useSession';
import type {Option} from '../../shared/ui/option';

/** The phrases that describe a resident, in the reader's language. */
export const useResidentText = () => {
  const {t} = useTranslation('residents');
  const {formatDate, joinList, joinParts} = useFormat();
  const {timezone} = useFacility();
  const today = useToday();

  const formatRoom = ({room}: Pick<Resident, 'room'>): string =>
    room ? t('roomNumber', {room}) : '';

  const formatBirthDate = ({birthDate}: Pick<Resident, 'birthDate'>): string =>
    t('born', {date: formatDate(birthDate)});

  const formatAge = ({birthDate}: Pick<Resident, 'birthDate'>): string =>
    t('age', {count: getAgeInYears(birthDate, today)});

  const formatAllergies = ({
    allergies,
    allergiesAsked,
  }: Pick<Resident, 'allergies' | 'allergiesAsked'>): string => {
    if (allergies.length > 0) {
      return t('allergies.list', {names: joinList(allergies)});
    }
    return t(allergiesAsked ? 'allergies.noneKnown' : 'allergies.notAsked');
  };

  /** Empty for an active resident. */
  const formatDeparture = ({status, leftAt}: Resident): string =>
    status !== 'active' && leftAt
      ? t(`left.${status}`, {date: formatDate(getLocalDate(leftAt, timezone))})
      : '';

  const buildResidentOption = (resident: Resident): Option<string> => ({
    value: resident.id,
    label: joinParts(resident.fullName, formatRoom(resident)),
  });

  return {
    formatRoom,
    formatBirthDate,
    formatAge,
    formatAllergies,
    formatDeparture,
    buildResidentOption,
  };
};
