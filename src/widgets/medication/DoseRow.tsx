import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DoseEvent} from '../../../domain/doses/dose';
import {getDisplayState} from '../../../domain/doses/doseTiming';
import {isGiveable, needsReview} from '../../../domain/round/round';
import {useFormat} from '../../features/localisation/useFormat';
import {hasPendingEntry} from '../../features/medication/queuedDoses';
import {useRecordDoses} from '../../features/medication/useRecordDoses';
import {useNow} from '../../shared/hooks/useNow';
import {useReasonText} from '../../shared/hooks/useReasonText';
import {colors} from '../../shared/theme/colors';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Row} from '../../shared/ui/Layout';
import {ErrorNotice} from '../../shared/ui/Notice';
import {Tappable} from '../../shared/ui/Tappable';
import {DoseMarks} from './DoseMarks';
import {DoseStateBadge} from './DoseStateBadge';
import {useDoseText} from './useDoseText';

type DoseRowProps = {dose: DoseEvent; canRecord: boolean; onOpen: () => void};

export const DoseRow = ({dose, canRecord, onOpen}: DoseRowProps) => {
  const {t} = useTranslation('doses');
  const {formatName, formatDirections, formatReason} = useDoseText();
  const {joinParts} = useFormat();
  const getReasonText = useReasonText();
  const recordDoses = useRecordDoses();
  const now = useNow();
  const isStateShown = !canRecord || !isGiveable(dose, now);
  const [errorText, setErrorText] = useState<string | null>(null);
  // A second tap can arrive while the first entry is still being written to disk.
  const isRecordingRef = useRef(false);

  const handleGive = async () => {
    if (isRecordingRef.current) {
      return;
    }
    isRecordingRef.current = true;
    setErrorText(null);
    await recordDoses([dose], {state: 'given'}).catch(error => setErrorText(getReasonText(error)));
    isRecordingRef.current = false;
  };

  const renderAction = () => {
    if (isStateShown) {
      // The pending mark sits here, so that rows below do not move when it comes and goes.
      return (
        <View style={styles.state}>
          <DoseStateBadge state={getDisplayState(dose, now)} recordedAt={dose.recordedAt} />
          {hasPendingEntry(dose) && (
            <AppText variant="tab" color="amber" isCentered>
              {t('marks.pending')}
            </AppText>
          )}
        </View>
      );
    }
    const labelValues = {medicine: formatName(dose), time: dose.localTime};
    if (needsReview(dose)) {
      return (
        <Button
          label={t('review')}
          aria-label={t('reviewLabel', labelValues)}
          variant="secondary"
          onPress={onOpen}
        />
      );
    }
    return (
      <Button
        label={t('give')}
        aria-label={t('giveLabel', labelValues)}
        variant="secondary"
        onPress={handleGive}
      />
    );
  };

  return (
    <>
      {/* Above the row, so that it is on screen even if the row was the last one visible. */}
      {errorText !== null && !isStateShown && (
        <ErrorNotice message={joinParts(formatName(dose), errorText)} />
      )}
      <Row gap="small" isWrapping style={styles.row}>
        <Tappable onPress={onOpen} style={styles.details}>
          <AppText color="muted" style={styles.time}>
            {dose.localTime}
          </AppText>
          <View style={styles.text}>
            <AppText variant="strong">{formatName(dose)}</AppText>
            <AppText variant="caption">{formatDirections(dose)}</AppText>
            {dose.reason ? <AppText variant="caption">{formatReason(dose.reason)}</AppText> : null}
            <DoseMarks dose={dose} isStateShown={isStateShown} />
          </View>
        </Tappable>
        {renderAction()}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end'},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 185,
    columnGap: 10,
  },
  state: {maxWidth: '100%'},
  time: {flexShrink: 0},
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 125,
    gap: 2,
    paddingStart: spacing.gutter,
    borderStartWidth: 1,
    borderColor: colors.track,
  },
});
