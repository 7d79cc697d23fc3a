import {useTranslation} from 'react-i18next';

import {getScoreChange, type News2Score} from '../../../domain/vitals/news2Score';
import {useFormat} from '../../features/localisation/useFormat';

export const useNews2Text = () => {
  const {t} = useTranslation('vitals');
  const {formatDayTime} = useFormat();

  const formatTotal = (total: number | null): string =>
    total === null ? t('news2.incomplete') : t('news2.total', {total});

  /** For example "Up from 2, yesterday 09:40". Empty without two totals. */
  const formatChange = (latest: News2Score, previous: News2Score | null): string => {
    const change = getScoreChange({latest, previous});
    if (change === null || previous === null) {
      return '';
    }
    const values = {previous: previous.total, time: formatDayTime(previous.takenAt)};
    if (change === 0) {
      return t('news2.unchanged', values);
    }
    return t(change > 0 ? 'news2.up' : 'news2.down', values);
  };

  return {formatTotal, formatChange};
};
