import {uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {
  EditableProfile,
  ProfileField,
  ProfileMerge,
} from '../../../domain/residents/mergeProfile';
import {AppText} from '../../shared/ui/AppText';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {LabeledValue} from '../../shared/ui/LabeledValue';
import {Column} from '../../shared/ui/Layout';
import {Notice} from '../../shared/ui/Notice';
import {useProfileText} from './useProfileText';

type ProfileConflictCardProps = {
  merge: ProfileMerge;
  local: EditableProfile;
  remote: EditableProfile;
  onUseRemote: (field: ProfileField) => void;
};

/** Lists what a colleague saved while the form was open. */
export const ProfileConflictCard = ({
  merge,
  local,
  remote,
  onUseRemote,
}: ProfileConflictCardProps) => {
  const {t} = useTranslation('residents');
  const formatField = useProfileText();
  const fields = uniq(
    merge.remoteChanges.map(field => (field === 'allergiesAsked' ? 'allergies' : field)),
  );

  return (
    <CaptionedGroup caption={t('conflict.title')}>
      <Card>
        <AppText color="muted">{t('conflict.message')}</AppText>
        {fields.map(field => (
          <Column key={field} gap="none">
            <LabeledValue label={t(`fields.${field}`)} value={formatField(remote, field)} />
            {merge.conflicts.includes(field) && local[field] !== remote[field] && (
              <Notice
                tone="amber"
                message={t('conflict.localValue', {value: formatField(local, field)})}
                action={{label: t('conflict.useRemote'), onPress: () => onUseRemote(field)}}
              />
            )}
          </Column>
        ))}
      </Card>
    </CaptionedGroup>
  );
};
