import {useTranslation} from 'react-i18next';

import {acceptInviteCall, type Invitation} from '../../../domain/members/calls';
import {useCall} from '../../features/api/useCall';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Notice} from '../../shared/ui/Notice';

type InvitationCardProps = {invitation: Invitation};

export const InvitationCard = ({invitation}: InvitationCardProps) => {
  const {t} = useTranslation(['auth', 'common']);
  const language = useLanguage();
  const acceptInvite = useCall(acceptInviteCall);
  const form = useAppForm({
    schema: acceptInviteCall.input,
    defaultValues: {memberId: invitation.memberId, displayName: invitation.displayName},
    onSubmit: values => acceptInvite.mutateAsync({...values, language}),
  });

  return (
    <Card>
      <AppText variant="name">{invitation.facilityName}</AppText>
      <AppText color="muted">
        {t('waiting.invitedAs', {role: t(`common:roles.${invitation.role}`)})}
      </AppText>
      {invitation.isExpired ? (
        <Notice tone="amber" message={t('errors.invitationExpired')} />
      ) : (
        <>
          <FormField form={form} name="displayName">
            {field => <TextField {...field} label={t('yourName')} autoComplete="name" />}
          </FormField>
          <SubmitButton form={form} label={t('waiting.accept')} />
        </>
      )}
    </Card>
  );
};
