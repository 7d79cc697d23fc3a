import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Resident} from '../../../domain/residents/resident';
import type {News2Score} from '../../../domain/vitals/news2Score';
import {useNewestScore, useNews2Trend} from '../../features/api/vitalsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useResidentRecords} from '../../features/outbox/useResidentRecords';
import {useVitalText} from '../../features/vitals/useVitalText';
import {AppText} from '../../shared/ui/AppText';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {combineSources, LoadStatus} from '../../shared/ui/DataView';
import {Divider} from '../../shared/ui/Layout';
import {Notice} from '../../shared/ui/Notice';
import {News2Breakdown} from './News2Breakdown';
import {Spo2ScaleRow} from './Spo2ScaleRow';
import {useNews2Text} from './useNews2Text';

type ScoreSectionProps = {score: News2Score; previous: News2Score | null};

const ScoreSection = ({score, previous}: ScoreSectionProps) => {
  const {t} = useTranslation('vitals');
  const {formatDayTime, joinParts} = useFormat();
  const {formatAssessment} = useVitalText();
  const {formatTotal, formatChange} = useNews2Text();

  return (
    <>
      <View accessible>
        <AppText variant="name">{formatTotal(score.total)}</AppText>
        {previous && <AppText>{formatChange(score, previous)}</AppText>}
        <AppText variant="caption">
          {joinParts(
            upperFirst(formatDayTime(score.takenAt)),
            score.byMemberName,
            formatAssessment(score),
            score.spo2Scale === 2 && t('scale.name', {scale: score.spo2Scale}),
          )}
        </AppText>
      </View>
      <News2Breakdown result={score} />
      <Divider />
    </>
  );
};

type News2CardProps = {resident: Resident};

export const News2Card = ({resident}: News2CardProps) => {
  const {t} = useTranslation('vitals');
  const newest = useNewestScore(resident.id);
  const trend = useNews2Trend(resident.id);
  const hasPendingSet = useResidentRecords(resident.id).some(
    record => record.entry.kind === 'news2' && record.status === 'pending',
  );

  return (
    <CaptionedGroup caption={t('news2.title')}>
      <Card>
        {hasPendingSet && <Notice tone="amber" message={t('news2.pending')} />}
        <LoadStatus source={combineSources(trend.data, [newest, trend])} />
        {newest.data === null && <AppText color="muted">{t('news2.empty')}</AppText>}
        {newest.data && !newest.data.isComplete && (
          <ScoreSection score={newest.data} previous={null} />
        )}
        {trend.data?.latest && (
          <ScoreSection score={trend.data.latest} previous={trend.data.previous} />
        )}
        <Spo2ScaleRow resident={resident} />
        <AppText variant="caption">{t('news2.disclaimer')}</AppText>
      </Card>
    </CaptionedGroup>
  );
};
