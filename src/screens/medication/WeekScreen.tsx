import {type RouteProp, useRoute} from '@react-navigation/native';
import {keyBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {HORIZON_DAYS} from '../../../domain/doses/doseGeneration';
import type {Round} from '../../../domain/round/round';
import {STATES_BY_URGENCY, WEEK_DAY_COUNT} from '../../../domain/round/weekGrid';
import {addDays, listDates} from '../../../domain/time/localDate';
import {useDoseSummaries} from '../../features/api/dosesApi';
import {useActiveResidents} from '../../features/api/residentsApi';
import type {AppRoutes} from '../../features/navigation/routes';
import {useToday} from '../../features/session/useSession';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {Button} from '../../shared/ui/Button';
import {combineSources} from '../../shared/ui/DataView';
import {Row} from '../../shared/ui/Layout';
import {Notice} from '../../shared/ui/Notice';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {DoseStateBadge} from '../../widgets/medication/DoseStateBadge';
import {NoResidents} from '../../widgets/residents/NoResidents';
import {WeekCellSheet} from '../../widgets/week/WeekCellSheet';
import {WeekHeader} from '../../widgets/week/WeekHeader';
import {WeekPager} from '../../widgets/week/WeekPager';
import {WeekRow} from '../../widgets/week/WeekRow';

/** Serves both the Week route and the Schedule tab, which has no parameters. */
export const WeekScreen = () => {
  const {params} = useRoute<RouteProp<AppRoutes, 'Week'>>();
  const {t} = useTranslation('doses');
  const isTablet = useIsTablet();
  const today = useToday();
  const residents = useActiveResidents();
  const summaries = useDoseSummaries();
  const [chosenDate, setChosenDate] = useState(params?.firstDate);
  const [onlyResidentId, setOnlyResidentId] = useState(params?.residentId);
  const [openCell, setOpenCell] = useState<{residentId: string; round: Round} | null>(null);

  const firstDate = chosenDate ?? today;
  const dates = listDates(firstDate, WEEK_DAY_COUNT);
  const summaryById = keyBy(summaries.data ?? [], summary => summary.id);
  const rows =
    summaries.data && residents.data?.filter(({id}) => !onlyResidentId || id === onlyResidentId);
  const openResident = rows?.find(({id}) => id === openCell?.residentId);

  const pager = (
    <WeekPager
      firstDate={firstDate}
      onChange={date => setChosenDate(date === today ? undefined : date)}
    />
  );

  return (
    <Screen title={t('week.title')} width="full" action={isTablet && pager}>
      {!isTablet && pager}
      <WeekHeader dates={dates} />
      <DataList
        source={combineSources(rows, [residents, summaries])}
        renderItem={resident => (
          <WeekRow
            resident={resident}
            days={summaryById[resident.id]?.days ?? {}}
            dates={dates}
            onOpen={round => setOpenCell({residentId: resident.id, round})}
          />
        )}
        footer={
          <>
            {dates.some(date => date > addDays(today, HORIZON_DAYS)) && (
              <Notice message={t('week.horizon')} />
            )}
            {onlyResidentId ? (
              <Button
                label={t('week.showAll')}
                variant="secondary"
                onPress={() => setOnlyResidentId(undefined)}
              />
            ) : null}
            <Row gap="small" isWrapping>
              {STATES_BY_URGENCY.map(state => (
                <DoseStateBadge key={state} state={state} />
              ))}
            </Row>
          </>
        }
        empty={<NoResidents />}
      />
      {openCell && openResident && (
        <WeekCellSheet
          resident={openResident}
          round={openCell.round}
          onClose={() => setOpenCell(null)}
        />
      )}
    </Screen>
  );
};
