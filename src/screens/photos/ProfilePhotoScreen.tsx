import {useTranslation} from 'react-i18next';

import {MAX_PROFILE_PHOTO_EDGE_PIXELS} from '../../../domain/media/mediaFile';
import {setResidentPhotoCall} from '../../../domain/photos/calls';
import {photoFormSchema} from '../../../domain/photos/photoForm';
import {useResident} from '../../features/api/residentsApi';
import {useCall} from '../../features/api/useCall';
import {discardMedia} from '../../features/media/uploadMedia';
import {useFileUpload} from '../../features/media/useFileUpload';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {useServices} from '../../shared/ports/services';
import {ActionButton} from '../../shared/ui/ActionButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {UploadFormScreen} from '../../widgets/media/UploadFormScreen';
import {useSubmitUpload} from '../../widgets/media/useSubmitUpload';

const profilePhotoSchema = photoFormSchema.pick({fileId: true});

export const ProfilePhotoScreen = ({route}: AppScreenProps<'ProfilePhoto'>) => {
  const {residentId} = route.params;
  const {t} = useTranslation(['photos', 'common']);
  const {mediaStore} = useServices();
  const currentKey = useResident(residentId).data?.photoKey;
  const setResidentPhoto = useCall(setResidentPhotoCall);
  const upload = useFileUpload({facilityId: useMember().facilityId, residentId, kind: 'profile'});
  const submitUpload = useSubmitUpload(upload, t('profile.saved'));

  const replacePhoto = async (photoKey: string | null): Promise<void> => {
    await setResidentPhoto.mutateAsync({residentId, photoKey});
    if (currentKey && currentKey !== photoKey) {
      await discardMedia(mediaStore, currentKey);
    }
  };

  const form = useAppForm({
    schema: profilePhotoSchema,
    defaultValues: {fileId: ''},
    onSubmit: () => submitUpload(file => replacePhoto(file.key)),
  });

  return (
    <UploadFormScreen
      title={t('profile.title')}
      form={form}
      submitLabel={t('common:save')}
      residentId={residentId}
      fileField={{
        upload,
        label: t('profile.newPhoto'),
        hint: t('profile.hint'),
        chooseLabel: t('add.choose'),
        maxEdgePixels: MAX_PROFILE_PHOTO_EDGE_PIXELS,
      }}
    >
      {currentKey && !upload.file ? (
        <ActionButton
          label={t('profile.remove')}
          variant="danger"
          confirmation={{title: t('remove.title'), message: t('profile.removeMessage')}}
          successMessage={t('remove.done')}
          action={() => replacePhoto(null)}
        />
      ) : null}
    </UploadFormScreen>
  );
};
