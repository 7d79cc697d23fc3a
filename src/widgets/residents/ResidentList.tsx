import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {buildOptions} from '../../shared/ui/option';
import {Screen} from '../../shared/ui/screen/Screen';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {ActiveResidentRows, FormerResidentRows} from './ResidentRows';

const FILTERS = ['current', 'former'] as const;

type ResidentListProps = {selectedId?: string; onSelect: (residentId: string) => void};

export const ResidentList = ({selectedId, onSelect}: ResidentListProps) => {
  const {t} = useTranslation(['residents', 'common']);
  const navigation = useAppNavigation();
  const canAdmit = useHasRight('admitResidents');
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('current');
  const Rows = filter === 'current' ? ActiveResidentRows : FormerResidentRows;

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
      <Rows
        header={
          <SegmentedControl
            label={t('list.filter')}
            options={buildOptions(FILTERS, name => t(`list.${name}`))}
            value={filter}
            onChange={setFilter}
          />
        }
        searchText={searchText}
        selectedId={selectedId}
        onSelect={onSelect}
      />
    </Screen>
  );
};
