import {useTranslation} from 'react-i18next';

import {getScoreChange, type News2Score} from '../../../domain/vitals/news2Score';
import {useFormat} from '../../features/localisation/useFormat';

export const useNews2Text = () => {
  const {t} = useTranslation('vitals');
  const {formatDayTime} = useFormat();

  const formatTotal = (total: number | null): string =>
    total === null ? t('news2.incomplete') : t('news2.total', {total});

  /** For example "NEWS2 is 6, up from 2 (yesterday 09:40)". */
  const formatChange = (latest: News2Score, previous: News2Score | null): string => {
    const change = getScoreChange({latest, previous});
    if (change === null || previous === null) {
      return formatTotal(latest.total);
    }
    const values = {
      total: latest.total,
      previous: previous.total,
      time: formatDayTime(previous.takenAt),
    };
    if (change === 0) {
      return t('news2.unchanged', values);
    }
    return t(change > 0 ? 'news2.up' : 'news2.down', values);
  };

  return {formatTotal, formatChange};
};
