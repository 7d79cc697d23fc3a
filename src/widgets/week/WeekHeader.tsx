import {upperFirst} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';

import {SLOTS} from '../../../domain/facility/slots';
import type {LocalDate} from '../../../domain/time/localDate';
import {useFormat} from '../../features/localisation/useFormat';
import {useToday} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {gridStyles, SLOT_ICONS, useIsWideGrid} from './weekLayout';

type WeekHeaderProps = {dates: LocalDate[]};

/** Hidden from screen readers, since every cell names its own day and slot. */
export const WeekHeader = ({dates}: WeekHeaderProps) => {
  const {formatDate} = useFormat();
  const today = useToday();
  const isWide = useIsWideGrid();

  return (
    <View aria-hidden style={gridStyles.row}>
      <View style={isWide ? gridStyles.nameColumn : gridStyles.slotColumn} />
      {dates.map(date => (
        <View key={date} style={gridStyles.day}>
          <AppText
            variant={isWide ? 'strong' : 'tab'}
            color={date === today ? 'blue' : 'ink'}
            isCentered
          >
            {upperFirst(formatDate(date, isWide ? 'weekdayDay' : 'stackedWeekdayDay'))}
          </AppText>
          {isWide && (
            <View style={styles.slots}>
              {SLOTS.map(slot => (
                <Icon key={slot} icon={SLOT_ICONS[slot]} color="muted" size={16} />
              ))}
            </View>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({slots: {flexDirection: 'row', justifyContent: 'space-around'}});
