import {range} from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {HORIZON_DAYS} from '../../../domain/doses/doseGeneration';
import {SUMMARY_HISTORY_DAYS} from '../../../domain/doses/doseSummary';
import {WEEK_DAY_COUNT} from '../../../domain/round/weekGrid';
import {addDays, countDaysBetween, type LocalDate} from '../../../domain/time/localDate';
import {useFormat} from '../../features/localisation/useFormat';
import {useToday} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/Button';
import {Row} from '../../shared/ui/Layout';

/** First days relative to today: each past week, this one, and the one that ends at the horizon. */
const PAGE_OFFSETS = [
  ...range(-SUMMARY_HISTORY_DAYS, 1, WEEK_DAY_COUNT),
  HORIZON_DAYS - WEEK_DAY_COUNT + 1,
];

type WeekPagerProps = {firstDate: LocalDate; onChange: (firstDate: LocalDate) => void};

export const WeekPager = ({firstDate, onChange}: WeekPagerProps) => {
  const {t} = useTranslation('doses');
  const {formatDate} = useFormat();
  const today = useToday();
  const currentOffset = countDaysBetween(today, firstDate);
  const earlierOffset = PAGE_OFFSETS.filter(offset => offset < currentOffset).at(-1);
  const laterOffset = PAGE_OFFSETS.find(offset => offset > currentOffset);

  const getButtonProps = (offset: number | undefined) => ({
    isDirectional: true,
    disabled: offset === undefined,
    onPress: () => onChange(addDays(today, offset ?? 0)),
  });

  return (
    <Row gap="none" isSpread style={styles.pager}>
      <IconButton label={t('week.earlier')} icon={ChevronLeft} {...getButtonProps(earlierOffset)} />
      <AppText variant="strong" isCentered>
        {t('week.range', {
          first: formatDate(firstDate, 'dayMonth'),
          last: formatDate(addDays(firstDate, WEEK_DAY_COUNT - 1), 'dayMonth'),
        })}
      </AppText>
      <IconButton label={t('week.later')} icon={ChevronRight} {...getButtonProps(laterOffset)} />
    </Row>
  );
};

const styles = StyleSheet.create({pager: {maxWidth: '100%'}});
