import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Message} from '../../../domain/messages/message';
import {useFormat} from '../../features/localisation/useFormat';
import {useMember} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/Layout';
import {Tappable} from '../../shared/ui/Tappable';
import {ImageViewer} from '../media/ImageViewer';
import {SavePhotoButton} from '../media/SavePhotoButton';
import {StoredImage} from '../media/StoredImage';
import {MessageBubble, MessageText, PHOTO_STYLE} from './MessageBubble';
import {VoiceClipPlayer} from './VoiceClipPlayer';

type SentPhotoProps = {fileKey: string; label: string};

const SentPhoto = ({fileKey, label}: SentPhotoProps) => {
  const [isViewing, setIsViewing] = useState(false);
  // A photo between staff can be clinical, so only family may save one to their device.
  const canSave = useMember().role === 'family';
  return (
    <>
      <Tappable aria-label={label} onPress={() => setIsViewing(true)}>
        <StoredImage fileKey={fileKey} style={PHOTO_STYLE} />
      </Tappable>
      {isViewing && (
        <ImageViewer fileKey={fileKey} label={label} onClose={() => setIsViewing(false)}>
          {canSave && <SavePhotoButton fileKey={fileKey} />}
        </ImageViewer>
      )}
    </>
  );
};

type SentMessageProps = {message: Message};

export const SentMessage = ({message}: SentMessageProps) => {
  const {t} = useTranslation(['messages', 'common']);
  const {addHomeTimeLabel, formatTime, joinParts} = useFormat();
  const {senderName, senderRole, text, photoKey, voiceKey, durationMs} = message;
  const isOwn = message.senderId === useMember().id;

  return (
    <MessageBubble isOwn={isOwn}>
      {!isOwn && (
        <AppText variant="label" color={senderRole === 'family' ? 'teal' : 'violet'}>
          {joinParts(senderName, t(`common:roles.${senderRole}`, {defaultValue: ''}))}
        </AppText>
      )}
      {photoKey ? (
        <SentPhoto key={photoKey} fileKey={photoKey} label={t('photoFrom', {name: senderName})} />
      ) : null}
      {voiceKey ? <VoiceClipPlayer fileKey={voiceKey} durationMs={durationMs ?? 0} /> : null}
      {text ? <MessageText text={text} /> : null}
      {!text && !photoKey && !voiceKey && <AppText color="muted">{t('unsupported')}</AppText>}
      <Row gap="tiny" style={styles.status}>
        {isOwn && <Icon icon={Check} color="muted" size={16} />}
        <AppText variant="caption">
          {joinParts(isOwn && t('sent'), addHomeTimeLabel(formatTime(message.createdAt)))}
        </AppText>
      </Row>
    </MessageBubble>
  );
};

const styles = StyleSheet.create({status: {justifyContent: 'flex-end'}});
