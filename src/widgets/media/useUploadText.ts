import {MEMBER_CARDS} from '../../../domain/members/member';
import {useLiveDocument} from '../../features/api/live/useLive';
import {useFormat} from '../../features/localisation/useFormat';

/** Says who uploaded a file and when, for example "Amina Diallo · today 09:40". */
export const useUploadText = (file: {uploadedBy: string; createdAt: Date}): string => {
  const {addHomeTimeLabel, formatDayTime, joinParts} = useFormat();
  const uploader = useLiveDocument(MEMBER_CARDS, file.uploadedBy).data;
  return joinParts(uploader?.displayName, addHomeTimeLabel(formatDayTime(file.createdAt)));
};
