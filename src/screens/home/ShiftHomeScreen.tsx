import Pill from 'lucide-react-native/icons/pill';
import {useTranslation} from 'react-i18next';

import {useDoseSummaries} from '../../features/api/dosesApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {LoadStatus} from '../../shared/ui/DataView';
import {OpenAlertsGroup} from '../../widgets/alerts/OpenAlertsGroup';
import {DosesTodayPanel} from '../../widgets/home/DosesTodayPanel';
import {HomeLayout} from '../../widgets/home/HomeLayout';
import {PrnEffectQuestions} from '../../widgets/prn/PrnEffectQuestions';
import {WitnessRequests} from '../../widgets/stock/WitnessRequests';

/** The home of nurses and care staff. */
export const ShiftHomeScreen = () => {
  const {t} = useTranslation('doses');
  const navigation = useAppNavigation();
  const canRecordDoses = useHasRight('recordDoses');
  const summaries = useDoseSummaries();

  return (
    <HomeLayout panel={<DosesTodayPanel />}>
      {canRecordDoses && (
        <Button
          label={t('round.open')}
          icon={Pill}
          onPress={() => navigation.navigate('Tabs', {screen: 'Round'})}
        />
      )}
      {summaries.hasError && <LoadStatus source={summaries} />}
      <OpenAlertsGroup />
      <WitnessRequests />
      {canRecordDoses && <PrnEffectQuestions />}
    </HomeLayout>
  );
};
