import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MAX_VOICE_DURATION_MS} from '../../../domain/media/mediaFile';
import {tints} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/Button';
import {Icon} from '../../shared/ui/Icon';
import {Column, Row} from '../../shared/ui/Layout';
import {formatClipTime} from './formatClipTime';
import type {HoldState} from './useRecordGesture';

type RecordingStatusProps = {elapsedMs: number; holdState: HoldState; onCancel: () => void};

export const RecordingStatus = ({elapsedMs, holdState, onCancel}: RecordingStatusProps) => {
  const {t} = useTranslation('messages');
  const tone = holdState === 'cancelling' ? 'red' : 'violet';
  return (
    <Row gap="none" isFilling style={[styles.bar, {backgroundColor: tints[tone]}]}>
      <IconButton label={t('voice.cancel')} icon={Trash} color="red" onPress={onCancel} />
      <Column gap="none" isFilling>
        <Row gap="tiny">
          <Icon icon={Mic} color={tone} size={18} />
          <AppText role="timer" variant="name" color={tone}>
            {t('voice.progress', {
              position: formatClipTime(elapsedMs),
              duration: formatClipTime(MAX_VOICE_DURATION_MS),
            })}
          </AppText>
        </Row>
        <AppText variant="caption" color="ink">
          {t(`voice.hints.${holdState}`)}
        </AppText>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {padding: spacing.tiny, paddingEnd: spacing.gutter, borderRadius: radii.card},
});
