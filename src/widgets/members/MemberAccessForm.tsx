import {useTranslation} from 'react-i18next';

import {updateMemberCall} from '../../../domain/members/calls';
import type {Member} from '../../../domain/members/member';
import {useCall} from '../../features/api/useCall';
import {Card} from '../../shared/ui/Card';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {useToast} from '../../shared/ui/overlay/Toast';
import {ResidentLinksField} from './ResidentLinksField';
import {RoleField} from './RoleField';

type MemberAccessFormProps = {member: Member};

export const MemberAccessForm = ({member}: MemberAccessFormProps) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const updateMember = useCall(updateMemberCall);
  const form = useAppForm({
    schema: updateMemberCall.input,
    defaultValues: {memberId: member.id, role: member.role, residentIds: member.residentIds},
    onSubmit: async values => {
      await updateMember.mutateAsync(values);
      showSuccess(t('saved'));
    },
  });

  return (
    <Card>
      <FormField form={form} name="role">
        {field => <RoleField {...field} />}
      </FormField>
      {form.watch('role') === 'family' && (
        <FormField form={form} name="residentIds">
          {field => <ResidentLinksField {...field} />}
        </FormField>
      )}
      <SubmitButton form={form} label={t('save')} />
    </Card>
  );
};
