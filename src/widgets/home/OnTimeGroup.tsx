import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getOnTimePercent,
  listDailyPunctuality,
  sumPunctuality,
} from '../../../domain/dashboard/punctuality';
import type {DoseSummary} from '../../../domain/doses/doseSummary';
import {useFormat} from '../../features/localisation/useFormat';
import {useToday} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {CaptionedGroup, Card, RowsCard} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/Icon';
import {Column, Row} from '../../shared/ui/Layout';
import {ListRow} from '../../shared/ui/ListRow';
import {OnTimeChart} from './OnTimeChart';

type OnTimeGroupProps = {summaries: DoseSummary[]};

export const OnTimeGroup = ({summaries}: OnTimeGroupProps) => {
  const {t} = useTranslation('dashboard');
  const {formatDate, joinParts} = useFormat();
  const now = useNow();
  const today = useToday();
  const [isTableShown, setIsTableShown] = useState(false);
  const days = useMemo(() => listDailyPunctuality(summaries, today, now), [summaries, today, now]);
  const total = sumPunctuality(days);
  const tableDays = isTableShown ? days.filter(day => day.expectedCount > 0).reverse() : [];

  return (
    <CaptionedGroup caption={t('onTime.title')}>
      {total.expectedCount === 0 ? (
        <RowsCard>
          <ListRow
            title={t('onTime.emptyTitle')}
            subtitle={t('onTime.emptyMessage')}
            leading={<IconDisc icon={ChartColumn} tone="blue" />}
          />
        </RowsCard>
      ) : (
        <Card>
          <Column gap="none">
            <AppText variant="figure">{t('percent', {percent: getOnTimePercent(total)})}</AppText>
            <AppText variant="caption">{t('onTime.total', total)}</AppText>
          </Column>
          <OnTimeChart days={days} />
          <AppText variant="caption">{t('onTime.definition')}</AppText>
          <Button
            label={t(isTableShown ? 'onTime.hideTable' : 'onTime.showTable')}
            variant="neutral"
            aria-expanded={isTableShown}
            onPress={() => setIsTableShown(!isTableShown)}
          />
          {tableDays.map(day => (
            <Row key={day.date} accessible gap="tiny" isWrapping isSpread>
              <AppText color="muted">{formatDate(day.date, 'weekdayDayMonth')}</AppText>
              <AppText variant="strong">
                {joinParts(t('onTime.count', day), t('percent', {percent: getOnTimePercent(day)}))}
              </AppText>
            </Row>
          ))}
        </Card>
      )}
    </CaptionedGroup>
  );
};
