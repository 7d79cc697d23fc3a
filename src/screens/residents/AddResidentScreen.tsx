import {useTranslation} from 'react-i18next';

import {profileFormSchema, saveResidentCall} from '../../../domain/residents/calls';
import {DEFAULT_PROFILE} from '../../../domain/residents/resident';
import {useCall} from '../../features/api/useCall';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useToday} from '../../features/session/useSession';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {useToast} from '../../shared/ui/overlay/Toast';
import {IdentityFields} from '../../widgets/residents/ProfileFields';

export const AddResidentScreen = ({navigation}: AppScreenProps<'AddResident'>) => {
  const {t} = useTranslation('residents');
  const {showSuccess} = useToast();
  const saveResident = useCall(saveResidentCall);
  const form = useAppForm({
    schema: profileFormSchema,
    defaultValues: {
      ...DEFAULT_PROFILE,
      fullName: '',
      birthDate: '',
      room: '',
      admittedAt: useToday(),
    },
    onSubmit: async values => {
      await saveResident.mutateAsync(values);
      showSuccess(t('add.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('add.title')} form={form} submitLabel={t('add.submit')}>
      <IdentityFields form={form} />
    </FormScreen>
  );
};
