import {useTranslation} from 'react-i18next';

import {profileFormSchema, saveResidentCall} from '../../../domain/residents/calls';
import {DEFAULT_PROFILE} from '../../../domain/residents/resident';
import {useCall} from '../../features/api/useCall';
import {useToday} from '../../features/session/useSession';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {useToast} from '../../shared/ui/overlay/Toast';
import {IdentityFields} from '../../widgets/residents/ProfileFields';

export const AddResidentScreen = () => {
  const {t} = useTranslation('residents');
  const closeScreen = useCloseScreen();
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
      closeScreen();
    },
  });

  return (
    <FormScreen title={t('add.title')} form={form} submitLabel={t('add.submit')}>
      <IdentityFields form={form} />
    </FormScreen>
  );
};
