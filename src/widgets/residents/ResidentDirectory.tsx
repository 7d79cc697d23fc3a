import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {filterBySearch} from '../../../domain/text/search';
import {useActiveResidentCards} from '../../features/api/residentsApi';
import {RowsCard} from '../../shared/ui/Card';
import {NoMatches} from '../../shared/ui/EmptyState';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {ListRow} from '../../shared/ui/ListRow';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {NoResidents} from './NoResidents';
import {ResidentAvatar} from './ResidentAvatar';

/** Names and photos only, for general staff. */
export const ResidentDirectory = () => {
  const {t} = useTranslation();
  const cards = useActiveResidentCards();
  const [searchText, setSearchText] = useState('');
  const matches = cards.data && filterBySearch(cards.data, searchText, card => card.fullName);

  return (
    <Screen title={t('tabs.Residents')}>
      <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
      <DataList
        source={{...cards, data: matches}}
        renderItem={card => (
          <RowsCard>
            <ListRow
              title={card.fullName}
              titleVariant="name"
              leading={<ResidentAvatar resident={card} size={56} />}
            />
          </RowsCard>
        )}
        empty={searchText ? <NoMatches /> : <NoResidents />}
      />
    </Screen>
  );
};
