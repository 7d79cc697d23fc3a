import {useTranslation} from 'react-i18next';

import {updateOwnProfileCall} from '../../../domain/account/calls';
import {useCall} from '../../features/api/useCall';
import {useMember} from '../../features/session/useSession';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {useToast} from '../../shared/ui/overlay/Toast';

type NameSheetProps = {onClose: () => void};

export const NameSheet = ({onClose}: NameSheetProps) => {
  const {t} = useTranslation(['settings', 'auth', 'common']);
  const {showSuccess} = useToast();
  const {displayName} = useMember();
  const updateOwnProfile = useCall(updateOwnProfileCall);
  const form = useAppForm({
    schema: updateOwnProfileCall.input,
    defaultValues: {displayName},
    onSubmit: async values => {
      await updateOwnProfile.mutateAsync(values);
      onClose();
      showSuccess(t('common:saved'));
    },
  });

  return (
    <Sheet title={t('name.title')} onClose={onClose}>
      <FormField form={form} name="displayName">
        {field => (
          <TextField
            {...field}
            label={t('auth:yourName')}
            hint={t('name.hint')}
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={t('common:save')} />
    </Sheet>
  );
};
