import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type DailyPunctuality, getOnTimePercent} from '../../../domain/dashboard/punctuality';
import {useFormat} from '../../features/localisation/useFormat';
import {useDirection} from '../../shared/hooks/useLanguage';
import {colors, tints} from '../../shared/theme/colors';
import {AppText} from '../../shared/ui/AppText';
import {Column, Row} from '../../shared/ui/Layout';

const PLOT_HEIGHT = 104;
const MAX_BAR_WIDTH = 24;

type OnTimeChartProps = {days: DailyPunctuality[]};

/** One bar per day, whose track is 100%. Time runs left to right in every language. */
export const OnTimeChart = ({days}: OnTimeChartProps) => {
  const {t} = useTranslation('dashboard');
  const {formatDay, joinParts} = useFormat();
  const leftToRight = useDirection() === 'rtl' && styles.reversed;
  const percents = days.flatMap(day => getOnTimePercent(day) ?? []);
  const summary = t('onTime.summary', {
    lowest: Math.min(...percents),
    highest: Math.max(...percents),
  });

  return (
    <Column accessible role="img" aria-label={summary} gap="tiny">
      <Row gap="small" isSpread style={leftToRight}>
        {days.map(day => (
          <View key={day.date} style={[styles.track, day.expectedCount === 0 && styles.emptyTrack]}>
            {day.expectedCount > 0 && (
              <>
                <View style={[styles.offTime, {flex: day.expectedCount - day.onTimeCount}]} />
                <View style={[styles.onTime, {flex: day.onTimeCount}]} />
              </>
            )}
          </View>
        ))}
      </Row>
      <Row isSpread style={leftToRight}>
        {[...days.slice(0, 1), ...days.slice(-1)].map(({date}) => (
          <AppText key={date} variant="caption">
            {joinParts(formatDay(date))}
          </AppText>
        ))}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  reversed: {flexDirection: 'row-reverse'},
  track: {
    flex: 1,
    maxWidth: MAX_BAR_WIDTH,
    height: PLOT_HEIGHT,
    overflow: 'hidden',
    borderRadius: 6,
  },
  emptyTrack: {height: 6, alignSelf: 'flex-end', backgroundColor: colors.track},
  onTime: {backgroundColor: colors.blue},
  offTime: {backgroundColor: tints.amber},
});
