import {useTranslation} from 'react-i18next';

import {useLastGivenDose} from '../../features/api/dosesApi';
import {useFormat} from '../../features/localisation/useFormat';
import {getLastGivenTime} from '../../features/medication/lastGiven';
import {useOutboxRecords} from '../../features/outbox/useOutbox';
import {AppText} from '../../shared/ui/AppText';

type LastGivenTextProps = {prescriptionId: string};

export const LastGivenText = ({prescriptionId}: LastGivenTextProps) => {
  const {t} = useTranslation('doses');
  const {formatDayTime} = useFormat();
  const storedDoses = useLastGivenDose(prescriptionId).data;
  const pendingRecords = useOutboxRecords(record => record.status === 'pending');
  const time = getLastGivenTime(prescriptionId, storedDoses, pendingRecords);

  return (
    <AppText color="muted">
      {time instanceof Date
        ? t('lastGiven', {time: formatDayTime(time)})
        : t(time === 'never' ? 'neverGiven' : 'lastGivenUnknown')}
    </AppText>
  );
};
