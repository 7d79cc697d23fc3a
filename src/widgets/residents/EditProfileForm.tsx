import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Refusal} from '../../../domain/calls/refusal';
import {profileFormSchema, saveResidentCall} from '../../../domain/residents/calls';
import {
  type EditableProfile,
  mergeProfile,
  pickProfile,
  type ProfileField,
  type ProfileMerge,
} from '../../../domain/residents/mergeProfile';
import type {Resident} from '../../../domain/residents/resident';
import {useCall} from '../../features/api/useCall';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {useToast} from '../../shared/ui/overlay/Toast';
import {ProfileConflictCard} from './ProfileConflictCard';
import {CareFields, IdentityFields} from './ProfileFields';

type EditProfileFormProps = {resident: Resident};

/** If a colleague has saved meanwhile, the first save merges their changes in for review. */
export const EditProfileForm = ({resident}: EditProfileFormProps) => {
  const {t} = useTranslation(['residents', 'common']);
  const {showSuccess} = useToast();
  const closeScreen = useCloseScreen();
  const saveResident = useCall(saveResidentCall);
  const [base, setBase] = useState(() => pickProfile(resident));
  const [lastMerge, setLastMerge] = useState<ProfileMerge | null>(null);

  const copyField = (field: ProfileField, source: EditableProfile): void =>
    form.setValue(field, source[field], {shouldDirty: true});

  const form = useAppForm({
    schema: profileFormSchema,
    defaultValues: base,
    onSubmit: async local => {
      const remote = pickProfile(resident);
      const merge = mergeProfile({base, local, remote});
      if (merge.remoteChanges.length > 0) {
        merge.remoteChanges.forEach(field => copyField(field, merge.merged));
        setBase(remote);
        setLastMerge(merge);
        throw new Refusal('aborted', 'staleRevision');
      }
      await saveResident.mutateAsync({
        ...local,
        residentId: resident.id,
        revision: resident.revision,
      });
      showSuccess(t('common:saved'));
      closeScreen();
    },
  });

  return (
    <FormScreen title={t('edit.title')} form={form} submitLabel={t('common:save')}>
      <IdentityFields form={form} />
      <CareFields form={form} />
      {lastMerge && (
        <ProfileConflictCard
          merge={lastMerge}
          local={form.watch()}
          remote={base}
          onUseRemote={field => copyField(field, base)}
        />
      )}
    </FormScreen>
  );
};
