import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Image, type ImageStyle, type StyleProp} from 'react-native';

import {getMediaFileName} from '../../../domain/media/mediaKey';
import type {Attachment} from '../../features/messages/draft';
import {useServices} from '../../shared/ports/services';
import {VoiceClipPlayer} from './VoiceClipPlayer';

type AttachmentPreviewProps = {attachment: Attachment; photoStyle: StyleProp<ImageStyle>};

const LocalPhoto = ({attachment, photoStyle}: AttachmentPreviewProps) => {
  const {t} = useTranslation('messages');
  const {attachmentFiles} = useServices();
  const {data: uri} = useQuery({
    queryKey: ['attachmentUri', attachment.key],
    queryFn: () => attachmentFiles.getUri(getMediaFileName(attachment.key)),
    staleTime: Infinity,
  });
  return (
    <Image accessible aria-label={t('photo')} source={uri ? {uri} : undefined} style={photoStyle} />
  );
};

/** A photo or clip that is only on this device so far. */
export const AttachmentPreview = ({attachment, photoStyle}: AttachmentPreviewProps) =>
  attachment.kind === 'voice' ? (
    <VoiceClipPlayer fileKey={attachment.key} durationMs={attachment.durationMs ?? 0} isLocal />
  ) : (
    <LocalPhoto attachment={attachment} photoStyle={photoStyle} />
  );
