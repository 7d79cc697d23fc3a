import Search from 'lucide-react-native/icons/search';

import {Icon} from '../Icon';
import {InputBox} from './InputBox';

type SearchFieldProps = {label: string; value: string; onChange: (text: string) => void};

export const SearchField = ({label, value, onChange}: SearchFieldProps) => (
  <InputBox
    role="searchbox"
    aria-label={label}
    placeholder={label}
    enterKeyHint="search"
    autoCorrect={false}
    clearButtonMode="while-editing"
    leading={<Icon icon={Search} color="muted" />}
    value={value}
    onChangeText={onChange}
  />
);
