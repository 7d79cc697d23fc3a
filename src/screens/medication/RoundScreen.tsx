import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pill from 'lucide-react-native/icons/pill';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Slot, SLOTS} from '../../../domain/facility/slots';
import {getRoundAt, isSameRound, type Round} from '../../../domain/round/round';
import {useRound} from '../../features/medication/useRound';
import {useAppNavigation} from '../../features/navigation/routes';
import {useFacility} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {Button, IconButton} from '../../shared/ui/Button';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Row} from '../../shared/ui/Layout';
import {buildOptions} from '../../shared/ui/option';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {ResidentDosesCard} from '../../widgets/medication/ResidentDosesCard';
import {RoundProgress} from '../../widgets/medication/RoundProgress';
import {StaleRoundNotice} from '../../widgets/medication/StaleRoundNotice';
import {PrnEffectQuestions} from '../../widgets/prn/PrnEffectQuestions';
import {ALL_UNITS, UnitFilter} from '../../widgets/residents/UnitFilter';

/** Follows the clock. A slot that the nurse picks holds until the current round changes. */
const useSelectedRound = (now: Date): [Round, (slot: Slot) => void] => {
  const currentRound = getRoundAt(now, useFacility());
  const [choice, setChoice] = useState<{slot: Slot; madeDuring: Round} | null>(null);
  const slot =
    choice && isSameRound(choice.madeDuring, currentRound) ? choice.slot : currentRound.slot;
  const round = useMemo(
    () => ({localDate: currentRound.localDate, slot}),
    [currentRound.localDate, slot],
  );
  return [round, newSlot => setChoice({slot: newSlot, madeDuring: currentRound})];
};

export const RoundScreen = () => {
  const {t} = useTranslation(['doses', 'common']);
  const navigation = useAppNavigation();
  const now = useNow();
  // The list stands still while a dose's sheet is open, or the next round would close that sheet.
  const [sheetOpenedAt, setSheetOpenedAt] = useState<Date | null>(null);
  const listedAt = sheetOpenedAt ?? now;
  const [round, selectSlot] = useSelectedRound(listedAt);
  const [unit, setUnit] = useState(ALL_UNITS);
  const groups = useRound(round, unit, listedAt);

  const handleOpenDoseChange = useCallback(
    (doseId: string | null) => setSheetOpenedAt(doseId === null ? null : now),
    [now],
  );

  return (
    <Screen
      title={t('round.title')}
      action={
        <Row gap="tiny">
          <Button
            label={t('prn.title')}
            variant="secondary"
            onPress={() => navigation.navigate('Prn')}
          />
          <IconButton
            label={t('week.title')}
            icon={CalendarDays}
            color="blue"
            onPress={() => navigation.navigate('Week')}
          />
        </Row>
      }
    >
      <DataList
        source={groups}
        header={
          <>
            <SegmentedControl
              label={t('round.title')}
              options={buildOptions(SLOTS, slot => t(`common:slots.${slot}`))}
              value={round.slot}
              onChange={selectSlot}
            />
            <UnitFilter value={unit} onChange={setUnit} />
            {groups.data && groups.data.length > 0 && (
              <RoundProgress groups={groups.data} unit={unit} />
            )}
            <StaleRoundNotice staleSince={groups.data ? groups.staleSince : null} />
            <PrnEffectQuestions />
          </>
        }
        renderItem={({resident, doses}) => (
          <ResidentDosesCard
            resident={resident}
            doses={doses}
            round={round}
            onOpenDoseChange={handleOpenDoseChange}
          />
        )}
        empty={
          <EmptyState icon={Pill} title={t('round.emptyTitle')} message={t('round.emptyMessage')} />
        }
      />
    </Screen>
  );
};
