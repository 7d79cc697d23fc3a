import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {filterBySearch} from '../../../../domain/text/search';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import type {Option} from '../option';
import {Sheet} from '../overlay/Sheet';
import {SearchField} from './SearchField';

const MAX_VISIBLE_OPTIONS = 60;

type OptionSheetProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** A searchable list in a sheet. It closes once an option is chosen. */
export const OptionSheet = <Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) => {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = filterBySearch(options, searchText, option => option.label);

  const handleSelect = (value: Value) => {
    onSelect(value);
    onClose();
  };

  return (
    <Sheet title={title} isTall onClose={onClose}>
      <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
      <View>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map(({value, label}) => (
          <ListRow
            key={value}
            title={label}
            trailing={value === selectedValue && <Icon icon={Check} color="blue" />}
            onPress={() => handleSelect(value)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <AppText color="muted" isCentered>
          {t('noMatches')}
        </AppText>
      )}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <AppText color="muted" isCentered>
          {t('searchForMore')}
        </AppText>
      )}
    </Sheet>
  );
};
