import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {EditableProfile, ProfileField} from '../../../domain/residents/mergeProfile';
import {useFormat} from '../../features/localisation/useFormat';
import {useResidentText} from './useResidentText';
import {useTypedText} from './useTypedText';

/** `allergiesAsked` is shown as part of `allergies`. */
export type DisplayedField = Exclude<ProfileField, 'allergiesAsked'>;

/** Returns a function that formats one field of a profile. */
export const useProfileText = (): ((profile: EditableProfile, field: DisplayedField) => string) => {
  const {t} = useTranslation('residents');
  const {formatDate, joinList, joinParts} = useFormat();
  const {formatAllergies} = useResidentText();
  const formatTypedText = useTypedText();

  const formatField = (profile: EditableProfile, field: DisplayedField): string => {
    switch (field) {
      case 'birthDate':
      case 'admittedAt':
        return formatDate(profile[field]);
      case 'allergies':
        return joinList(profile.allergies) || upperFirst(formatAllergies(profile));
      case 'resuscitation':
        return t(`resuscitation.${profile.resuscitation}`);
      case 'contacts':
        return profile.contacts
          .map(({name, relationship, phone}) => joinParts(name, relationship, phone))
          .join('\n');
      default:
        return formatTypedText(profile[field]);
    }
  };

  return (profile, field) => formatField(profile, field) || t('nothingRecorded');
};
