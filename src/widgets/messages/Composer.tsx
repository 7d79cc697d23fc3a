import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Square from 'lucide-react-native/icons/square';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {getExcessLength} from '../../../domain/messages/message';
import {useHasMediaStore} from '../../features/media/useMediaUrl';
import {isDraftBlank} from '../../features/messages/draft';
import {useMessaging} from '../../features/messages/MessagingProvider';
import {useDraft, useDraftActions} from '../../features/messages/useDraft';
import {useVoiceRecorder} from '../../features/messages/useVoiceRecorder';
import type {PickedImage} from '../../shared/ports/pickers';
import {spacing} from '../../shared/theme/metrics';
import {DirectionalIcon, Icon} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/Layout';
import {ErrorNotice} from '../../shared/ui/Notice';
import {MediaErrorNotice} from '../media/MediaErrorNotice';
import {ComposerButton} from './ComposerButton';
import {DraftAttachment} from './DraftAttachment';
import {DraftInput} from './DraftInput';
import {RecordingStatus} from './RecordingStatus';
import {useRecordGesture} from './useRecordGesture';

type ComposerProps = {conversationId: string; isVisible: boolean};

export const Composer = ({conversationId, isVisible}: ComposerProps) => {
  const {t} = useTranslation('messages');
  const {player} = useMessaging();
  const hasMediaStore = useHasMediaStore();
  const draft = useDraft(conversationId);
  const {setText, attachFile, discardAttachment, sendDraft} = useDraftActions(conversationId);
  const [error, setError] = useState<Error | null>(null);

  const recorder = useVoiceRecorder({
    isVisible,
    onStart: () => {
      setError(null);
      player.stopClip();
    },
    onClip: async (clip, outcome) => {
      await attachFile('voice', clip);
      if (outcome === 'send') {
        await sendDraft();
      }
    },
    onError: setError,
  });
  const {holdState, holdGesture, handlePressIn, handlePress} = useRecordGesture(recorder);

  const isRecording = recorder.status === 'recording';
  const isBlank = isDraftBlank(draft);
  const canRecord = hasMediaStore && (isBlank || recorder.status !== 'idle');
  const excessLength = getExcessLength(draft.text);

  const handlePickPhoto = (image: PickedImage) => {
    setError(null);
    attachFile('photo', image).catch(setError);
  };

  const handleSend = () => {
    setError(null);
    sendDraft().catch(setError);
  };

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.extras}
        contentContainerStyle={styles.extrasContent}
      >
        {error && <MediaErrorNotice error={error} />}
        {excessLength > 0 && <ErrorNotice message={t('tooLong', {excessLength})} />}
        {draft.attachment && (
          <DraftAttachment attachment={draft.attachment} onRemove={discardAttachment} />
        )}
      </ScrollView>
      <Row gap="small" style={styles.controls}>
        {isRecording ? (
          <RecordingStatus
            elapsedMs={recorder.elapsedMs}
            holdState={holdState}
            onCancel={() => recorder.stopRecording('discard')}
          />
        ) : (
          <DraftInput
            text={draft.text}
            isInvalid={excessLength > 0}
            onChangeText={setText}
            onPickPhoto={hasMediaStore && !draft.attachment ? handlePickPhoto : undefined}
          />
        )}
        {canRecord || holdState !== 'released' ? (
          <GestureDetector gesture={holdGesture}>
            <View collapsable={false}>
              <ComposerButton
                label={t(isRecording ? 'voice.stop' : 'voice.record')}
                isBusy={recorder.status === 'busy'}
                onPressIn={handlePressIn}
                onPress={handlePress}
              >
                <Icon
                  icon={isRecording && holdState === 'released' ? Square : Mic}
                  color="onBrand"
                  size={26}
                />
              </ComposerButton>
            </View>
          </GestureDetector>
        ) : (
          <ComposerButton
            label={t('send')}
            disabled={isBlank || excessLength > 0}
            onPress={handleSend}
          >
            <DirectionalIcon icon={SendHorizontal} color="onBrand" size={26} />
          </ComposerButton>
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  extras: {flexGrow: 0},
  extrasContent: {gap: spacing.small},
  controls: {alignItems: 'flex-end', paddingTop: spacing.small},
});
