import Pill from 'lucide-react-native/icons/pill';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {TwoColumns} from '../../shared/ui/Layout';
import {OpenAlertsGroup} from '../../widgets/alerts/OpenAlertsGroup';
import {HandoverGroup} from '../../widgets/handover/HandoverGroup';
import {DosesTodayPanel} from '../../widgets/home/DosesTodayPanel';
import {HomeLayout} from '../../widgets/home/HomeLayout';
import {PrnEffectQuestions} from '../../widgets/prn/PrnEffectQuestions';
import {WitnessRequests} from '../../widgets/stock/WitnessRequests';

/** The home of nurses and care staff. */
export const ShiftHomeScreen = () => {
  const {t} = useTranslation('doses');
  const navigation = useAppNavigation();
  const canRecordDoses = useHasRight('recordDoses');

  const handover = <HandoverGroup isMainAction={!canRecordDoses} />;
  const requests = (
    <>
      <OpenAlertsGroup />
      <WitnessRequests />
      {canRecordDoses && <PrnEffectQuestions />}
    </>
  );

  return (
    <HomeLayout panel={<DosesTodayPanel />}>
      {canRecordDoses && (
        <Button
          label={t('round.open')}
          icon={Pill}
          onPress={() => navigation.navigate('Tabs', {screen: 'Round'})}
        />
      )}
      <TwoColumns
        first={canRecordDoses ? requests : handover}
        second={canRecordDoses ? handover : requests}
      />
    </HomeLayout>
  );
};
