import {useMutation} from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';

import {getMediaFileName} from '../../../domain/media/mediaKey';
import {requirePermission} from '../../features/media/requirePermission';
import {callMediaStore} from '../../features/media/uploadMedia';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useServices} from '../../shared/ports/services';
import {Button} from '../../shared/ui/Button';
import {Column} from '../../shared/ui/Layout';
import {Notice} from '../../shared/ui/Notice';
import {MediaErrorNotice} from './MediaErrorNotice';

type SavePhotoButtonProps = {fileKey: string};

/** Saves a stored photo to the device. The outcome stays on screen, for slow readers. */
export const SavePhotoButton = ({fileKey}: SavePhotoButtonProps) => {
  const {t} = useTranslation('media');
  const {mediaStore, permissions, photoLibrary} = useServices();

  const saving = useMutation({
    mutationFn: async () => {
      await requirePermission(permissions, 'photoLibrary');
      const url = await callMediaStore(mediaStore, store => store.getUrl(fileKey));
      await photoLibrary.savePhoto(url, getMediaFileName(fileKey));
    },
  });
  useAnnouncement(saving.isSuccess ? t('savedToLibrary') : null);

  return (
    <Column role="status">
      {saving.error && <MediaErrorNotice error={saving.error} />}
      {saving.isSuccess ? (
        <Notice tone="green" icon={CircleCheck} message={t('savedToLibrary')} />
      ) : (
        <Button
          label={t('saveToLibrary')}
          icon={Download}
          isBusy={saving.isPending}
          onPress={() => saving.mutate()}
        />
      )}
    </Column>
  );
};
