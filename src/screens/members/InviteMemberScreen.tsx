import {useTranslation} from 'react-i18next';

import {inviteMemberCall} from '../../../domain/members/calls';
import {useCall} from '../../features/api/useCall';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {Card} from '../../shared/ui/Card';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {EmailField, TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {useToast} from '../../shared/ui/overlay/Toast';
import {ResidentLinksField} from '../../widgets/members/ResidentLinksField';
import {RoleField} from '../../widgets/members/RoleField';
import {LANGUAGE_OPTIONS} from '../../widgets/settings/LanguagePicker';

export const InviteMemberScreen = () => {
  const {t} = useTranslation(['members', 'auth']);
  const closeScreen = useCloseScreen();
  const {showSuccess} = useToast();
  const language = useLanguage();
  const inviteMember = useCall(inviteMemberCall);
  const form = useAppForm({
    schema: inviteMemberCall.input,
    defaultValues: {email: '', displayName: '', residentIds: [], language},
    onSubmit: async values => {
      await inviteMember.mutateAsync(values);
      showSuccess(t('invite.sent'));
      closeScreen();
    },
  });

  return (
    <FormScreen title={t('invite.title')} form={form} submitLabel={t('invite.submit')}>
      <Card>
        <FormField form={form} name="email">
          {field => (
            <EmailField
              {...field}
              label={t('auth:email')}
              hint={t('invite.validity')}
              autoComplete="off"
            />
          )}
        </FormField>
        <FormField form={form} name="displayName">
          {field => <TextField {...field} label={t('invite.name')} />}
        </FormField>
        <FormField form={form} name="role">
          {field => <RoleField {...field} />}
        </FormField>
        {form.watch('role') === 'family' && (
          <FormField form={form} name="residentIds">
            {field => <ResidentLinksField {...field} />}
          </FormField>
        )}
        <FormField form={form} name="language">
          {field => (
            <ChoiceField {...field} label={t('invite.language')} options={LANGUAGE_OPTIONS} />
          )}
        </FormField>
      </Card>
    </FormScreen>
  );
};
