import {withdrawPhotoCall} from '../../../domain/photos/calls';
import {type Photo, PHOTOS} from '../../../domain/photos/photo';
import {queryPhotos} from '../../../domain/photos/queries';
import {useServices} from '../../shared/ports/services';
import {discardMedia, type MediaUpload} from '../media/uploadMedia';
import {useHasRight, useMember} from '../session/useSession';
import {type LivePages, useLivePages} from './live/useLive';
import {createOwnDocument, deleteOwnDocument} from './ownDocuments';
import {useCall} from './useCall';

/** Fills the last row of a grid with three or four columns. */
const PAGE_SIZE = 24;

export const usePhotos = (residentId: string, pageSize = PAGE_SIZE): LivePages<Photo> =>
  useLivePages(queryPhotos({facilityId: useMember().facilityId, residentId}), pageSize);

export const useCreatePhoto = (residentId: string) => {
  const {firestore} = useServices().backend;
  const member = useMember();
  return (upload: MediaUpload, caption: string): Promise<void> =>
    createOwnDocument(firestore, PHOTOS, {
      id: upload.fileId,
      facilityId: member.facilityId,
      residentId,
      fileKey: upload.key,
      caption: caption.trim() || null,
      uploadedBy: member.id,
    });
};

/** An admin has the server withdraw the photo. Anyone else deletes their own document. */
export const useRemovePhoto = () => {
  const {backend, mediaStore} = useServices();
  const canWithdraw = useHasRight('withdrawPhotos');
  const withdrawPhoto = useCall(withdrawPhotoCall);
  return async (photo: Photo): Promise<void> => {
    if (canWithdraw) {
      await withdrawPhoto.mutateAsync({photoId: photo.id});
    } else {
      await deleteOwnDocument(backend.firestore, PHOTOS, photo.id);
    }
    await discardMedia(mediaStore, photo.fileKey);
  };
};
