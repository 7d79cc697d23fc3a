import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getMediaFileName} from '../../../domain/media/mediaKey';
import {callMediaStore} from '../../features/media/uploadMedia';
import {useMessaging} from '../../features/messages/MessagingProvider';
import {useServices} from '../../shared/ports/services';
import {colors} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/Button';
import {Column, Row} from '../../shared/ui/Layout';
import {ErrorNotice} from '../../shared/ui/Notice';
import {ProgressBar} from '../../shared/ui/ProgressBar';
import {formatClipTime} from './formatClipTime';

type VoiceClipPlayerProps = {
  fileKey: string;
  durationMs: number;
  /** True for a clip that has not been uploaded yet. */
  isLocal?: boolean;
};

export const VoiceClipPlayer = ({fileKey, durationMs, isLocal}: VoiceClipPlayerProps) => {
  const {t} = useTranslation(['messages', 'common']);
  const {attachmentFiles, mediaStore} = useServices();
  const {player} = useMessaging();
  const clip = useSyncExternalStore(player.currentClip.subscribe, () => {
    const currentClip = player.currentClip.get();
    return currentClip?.key === fileKey ? currentClip : null;
  });
  const isActive = clip?.status === 'playing' || clip?.status === 'loading';
  const positionMs = Math.min(clip?.positionMs ?? 0, durationMs);
  const duration = formatClipTime(durationMs);

  const getUrl = (): Promise<string> =>
    isLocal
      ? attachmentFiles.getUri(getMediaFileName(fileKey))
      : callMediaStore(mediaStore, store => store.getUrl(fileKey));

  const getStatusText = (): string => {
    if (!clip || clip.status === 'failed') {
      return duration;
    }
    return clip.status === 'loading'
      ? t('common:loading')
      : t('voice.progress', {position: formatClipTime(positionMs), duration});
  };

  return (
    <Column gap="small" style={styles.player}>
      <Row style={styles.controls}>
        <IconButton
          label={isActive ? t('voice.pause') : t('voice.play', {duration})}
          icon={isActive ? Pause : Play}
          color="onBrand"
          style={styles.button}
          onPress={() => player.toggleClip(fileKey, getUrl)}
        />
        <Column gap="tiny" isFilling style={styles.progress}>
          <ProgressBar label={t('voiceMessage')} value={positionMs} total={durationMs} />
          <AppText variant="caption">{getStatusText()}</AppText>
        </Column>
      </Row>
      {clip?.status === 'failed' && <ErrorNotice message={t('voice.playbackFailed')} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  player: {width: 240, maxWidth: '100%', flexShrink: 1},
  controls: {
    padding: spacing.tiny,
    paddingEnd: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  button: {backgroundColor: colors.blue},
  progress: {paddingTop: spacing.gutter},
});
