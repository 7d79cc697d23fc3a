import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {filterBySearch} from '../../../domain/text/search';
import {useActiveResidents} from '../../features/api/residentsApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {colors, tints} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {NoMatches} from '../../shared/ui/EmptyState';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {ListRow} from '../../shared/ui/ListRow';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {NoResidents} from './NoResidents';
import {ResidentAvatar} from './ResidentAvatar';
import {useResidentText} from './useResidentText';

type ResidentListProps = {selectedId?: string; onSelect: (residentId: string) => void};

export const ResidentList = ({selectedId, onSelect}: ResidentListProps) => {
  const {t} = useTranslation(['residents', 'common']);
  const {formatRoom} = useResidentText();
  const navigation = useAppNavigation();
  const canAdmit = useHasRight('admitResidents');
  const residents = useActiveResidents();
  const [searchText, setSearchText] = useState('');
  const matches =
    residents.data &&
    filterBySearch(residents.data, searchText, resident => `${resident.fullName} ${resident.room}`);

  return (
    <Screen
      title={t('common:tabs.Residents')}
      action={
        canAdmit && (
          <Button
            label={t('common:add')}
            aria-label={t('add.title')}
            variant="secondary"
            icon={Plus}
            onPress={() => navigation.navigate('AddResident')}
          />
        )
      }
    >
      <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
      <DataList
        source={{...residents, data: matches}}
        renderItem={resident => (
          <ListRow
            title={resident.fullName}
            subtitle={formatRoom(resident)}
            leading={<ResidentAvatar resident={resident} />}
            style={[styles.row, resident.id === selectedId && styles.selectedRow]}
            onPress={() => onSelect(resident.id)}
          />
        )}
        empty={searchText ? <NoMatches /> : <NoResidents />}
      />
    </Screen>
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
