import {groupBy, keyBy} from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Resident} from '../../../domain/residents/resident';
import {filterBySearch} from '../../../domain/text/search';
import {useOpenAlerts} from '../../features/api/alertsApi';
import {useDoseSummaries} from '../../features/api/dosesApi';
import {useActiveResidents, useFormerResidents} from '../../features/api/residentsApi';
import {colors, tints} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {combineSources, type Loadable} from '../../shared/ui/DataView';
import {EmptyState, NoMatches} from '../../shared/ui/EmptyState';
import {DataList} from '../../shared/ui/screen/DataList';
import {NoResidents} from './NoResidents';
import {ResidentBadge} from './ResidentBadge';
import {ResidentRow} from './ResidentRow';

type SelectionProps = {
  header: ReactElement;
  searchText: string;
  selectedId?: string;
  onSelect: (residentId: string) => void;
};

type ResidentRowsProps = SelectionProps & {
  residents: Loadable<Resident[]> & {loadMore?: () => void};
  empty: ReactElement;
};

const ResidentRows = ({
  residents,
  header,
  empty,
  searchText,
  selectedId,
  onSelect,
}: ResidentRowsProps) => {
  const alerts = useOpenAlerts();
  const summaries = useDoseSummaries();
  const alertsByResident = groupBy(alerts.data ?? [], alert => alert.residentId);
  const summariesById = keyBy(summaries.data ?? [], summary => summary.id);
  const matches =
    residents.data &&
    filterBySearch(residents.data, searchText, resident => `${resident.fullName} ${resident.room}`);

  return (
    <DataList
      source={{
        ...combineSources(matches, [residents, alerts, summaries]),
        loadMore: residents.loadMore,
      }}
      header={header}
      renderItem={resident => (
        <ResidentRow
          resident={resident}
          trailing={
            <ResidentBadge
              openAlerts={alertsByResident[resident.id] ?? []}
              doseSummary={summariesById[resident.id]}
            />
          }
          style={[styles.row, resident.id === selectedId && styles.selectedRow]}
          onPress={() => onSelect(resident.id)}
        />
      )}
      empty={searchText ? <NoMatches /> : empty}
    />
  );
};

export const ActiveResidentRows = (props: SelectionProps) => (
  <ResidentRows {...props} residents={useActiveResidents()} empty={<NoResidents />} />
);

export const FormerResidentRows = (props: SelectionProps) => {
  const {t} = useTranslation('residents');
  const residents = useFormerResidents();
  const {hasMore, loadMore} = residents;
  const isSearching = props.searchText !== '';

  // The search runs on the device, so it needs every page.
  useEffect(() => {
    if (isSearching && hasMore) {
      loadMore();
    }
  }, [isSearching, hasMore, loadMore]);

  return (
    <ResidentRows
      {...props}
      residents={residents}
      empty={
        <EmptyState
          icon={Archive}
          title={t('list.noFormerTitle')}
          message={t('list.noFormerMessage')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedRow: {backgroundColor: tints.blue},
});
