import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SummaryDays} from '../../../domain/doses/doseSummary';
import {SLOTS} from '../../../domain/facility/slots';
import type {Resident} from '../../../domain/residents/resident';
import type {Round} from '../../../domain/round/round';
import {getCellState} from '../../../domain/round/weekGrid';
import type {LocalDate} from '../../../domain/time/localDate';
import {useFormat} from '../../features/localisation/useFormat';
import {useToday} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {colors} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/Layout';
import {ResidentAvatar} from '../residents/ResidentAvatar';
import {EmptyWeekCell, WeekCell} from './WeekCell';
import {gridStyles, SLOT_ICONS, useIsWideGrid} from './weekLayout';

type WeekRowProps = {
  resident: Resident;
  days: SummaryDays;
  dates: LocalDate[];
  onOpen: (round: Round) => void;
};

export const WeekRow = ({resident, days, dates, onOpen}: WeekRowProps) => {
  const {t} = useTranslation(['doses', 'common']);
  const {formatDate, joinList} = useFormat();
  const now = useNow();
  const today = useToday();
  const isWide = useIsWideGrid();
  const slots = SLOTS.filter(
    slot => isWide || dates.some(localDate => getCellState(days, {localDate, slot}, now)),
  );

  const renderDay = (localDate: LocalDate) => {
    const dayName = formatDate(localDate, 'weekdayDayMonth');
    return (
      <View
        key={localDate}
        style={[
          gridStyles.day,
          isWide && gridStyles.wideDay,
          localDate === today && gridStyles.today,
        ]}
      >
        {slots.map(slot => {
          const state = getCellState(days, {localDate, slot}, now);
          if (!state) {
            return <EmptyWeekCell key={slot} />;
          }
          const label = joinList([
            resident.fullName,
            dayName,
            t(`common:slots.${slot}`),
            t(`states.${state}`),
          ]);
          return (
            <WeekCell
              key={slot}
              state={state}
              label={label}
              onPress={() => onOpen({localDate, slot})}
            />
          );
        })}
      </View>
    );
  };

  const name = (
    <Row gap="small" style={styles.name}>
      <ResidentAvatar resident={resident} size={36} />
      <AppText variant={isWide ? 'label' : 'strong'}>{resident.fullName}</AppText>
    </Row>
  );

  return (
    <View style={styles.card}>
      {!isWide && name}
      <View style={gridStyles.row}>
        {isWide ? (
          <View style={gridStyles.nameColumn}>{name}</View>
        ) : (
          <View style={gridStyles.slotColumn}>
            {slots.map(slot => (
              <Icon key={slot} icon={SLOT_ICONS[slot]} color="muted" size={16} />
            ))}
          </View>
        )}
        {dates.map(renderDay)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.tiny, borderRadius: radii.field, backgroundColor: colors.card},
  name: {padding: spacing.tiny},
});
