import {useTranslation} from 'react-i18next';

import {photoFormSchema} from '../../../domain/photos/photoForm';
import {useCreatePhoto} from '../../features/api/photosApi';
import {useFileUpload} from '../../features/media/useFileUpload';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Notice} from '../../shared/ui/Notice';
import {UploadFormScreen} from '../../widgets/media/UploadFormScreen';
import {useSubmitUpload} from '../../widgets/media/useSubmitUpload';

export const AddPhotoScreen = ({route}: AppScreenProps<'AddPhoto'>) => {
  const {residentId} = route.params;
  const {t} = useTranslation('photos');
  const createPhoto = useCreatePhoto(residentId);
  const upload = useFileUpload({facilityId: useMember().facilityId, residentId, kind: 'photo'});
  const submitUpload = useSubmitUpload(upload, t('add.done'));
  const form = useAppForm({
    schema: photoFormSchema,
    defaultValues: {fileId: '', caption: ''},
    onSubmit: ({caption}) => submitUpload(file => createPhoto(file, caption)),
  });

  return (
    <UploadFormScreen
      title={t('add.title')}
      form={form}
      submitLabel={t('add.submit')}
      residentId={residentId}
      fileField={{upload, label: t('add.photo'), chooseLabel: t('add.choose')}}
    >
      <FormField form={form} name="caption">
        {field => <TextField {...field} label={t('add.caption')} hint={t('add.captionHint')} />}
      </FormField>
      <Notice message={t('add.audience')} />
    </UploadFormScreen>
  );
};
