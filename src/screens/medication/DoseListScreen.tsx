import CircleCheck from 'lucide-react-native/icons/circle-check';
import {sumBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {listSlotsWithState} from '../../../domain/doses/doseSummary';
import {getDisplayState} from '../../../domain/doses/doseTiming';
import {SLOTS} from '../../../domain/facility/slots';
import type {Round} from '../../../domain/round/round';
import {useDoseSummaries, useRoundDoses} from '../../features/api/dosesApi';
import {useActiveResidents} from '../../features/api/residentsApi';
import {groupDosesByResident} from '../../features/medication/groupDoses';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useToday} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {Badge} from '../../shared/ui/Badge';
import {combineSources} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {getDoseAppearance} from '../../widgets/medication/doseAppearance';
import {ResidentDosesCard} from '../../widgets/medication/ResidentDosesCard';

/** Today's doses in one state: the list behind a dashboard count. */
export const DoseListScreen = ({route}: AppScreenProps<'DoseList'>) => {
  const {state} = route.params;
  const {t} = useTranslation('doses');
  const now = useNow();
  const localDate = useToday();
  const residents = useActiveResidents();
  // The home screen has already loaded the summaries, unless the app started offline.
  const summaries = useDoseSummaries().data;
  const slots = summaries ? listSlotsWithState(summaries, localDate, state, now) : SLOTS;
  const rounds = slots.map(slot => ({localDate, slot}));
  // A dose stays listed while its sheet is open, or turning late would discard the typed input.
  const [openDose, setOpenDose] = useState<{id: string; rounds: Round[]} | null>(null);
  const doses = useRoundDoses(openDose?.rounds ?? rounds);

  const matching = doses.data?.filter(
    dose => getDisplayState(dose, now) === state || dose.id === openDose?.id,
  );
  const groups = residents.data && matching && groupDosesByResident(residents.data, matching);

  return (
    <Screen
      title={t(`list.${state}`)}
      action={
        groups && (
          <Badge
            label={t('doseCount', {count: sumBy(groups, group => group.doses.length)})}
            {...getDoseAppearance(state)}
          />
        )
      }
    >
      <DataList
        source={combineSources(groups, [residents, doses])}
        renderItem={group => (
          <ResidentDosesCard
            resident={group.resident}
            doses={group.doses}
            onOpenDoseChange={id => setOpenDose(id === null ? null : {id, rounds})}
          />
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
