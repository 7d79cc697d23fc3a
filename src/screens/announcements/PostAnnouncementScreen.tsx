import {useTranslation} from 'react-i18next';

import {AUDIENCES} from '../../../domain/announcements/announcement';
import {postAnnouncementCall} from '../../../domain/announcements/calls';
import {useCall} from '../../features/api/useCall';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {Card} from '../../shared/ui/Card';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';
import {useToast} from '../../shared/ui/overlay/Toast';

export const PostAnnouncementScreen = () => {
  const {t} = useTranslation('announcements');
  const closeScreen = useCloseScreen();
  const {showSuccess} = useToast();
  const postAnnouncement = useCall(postAnnouncementCall);
  // The audience has no default, so that a note for staff cannot reach families by oversight.
  const form = useAppForm({
    schema: postAnnouncementCall.input,
    defaultValues: {title: '', body: ''},
    onSubmit: async values => {
      await postAnnouncement.mutateAsync(values);
      showSuccess(t('post.done'));
      closeScreen();
    },
  });

  return (
    <FormScreen title={t('post.title')} form={form} submitLabel={t('post.submit')}>
      <Card>
        <FormField form={form} name="title">
          {field => <TextField {...field} label={t('post.titleField')} />}
        </FormField>
        <FormField form={form} name="body">
          {field => (
            <TextField {...field} label={t('post.bodyField')} hint={t('post.bodyHint')} multiline />
          )}
        </FormField>
        <FormField form={form} name="audience">
          {field => (
            <ChoiceField
              {...field}
              label={t('post.audienceField')}
              options={buildOptions(AUDIENCES, audience => t(`audiences.${audience}`))}
            />
          )}
        </FormField>
      </Card>
    </FormScreen>
  );
};
