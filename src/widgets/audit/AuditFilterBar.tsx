import {sortBy} from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {AuditFilter} from '../../../domain/audit/auditFilter';
import type {Resident} from '../../../domain/residents/resident';
import {foldText} from '../../../domain/text/search';
import {useMembers} from '../../features/api/membersApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useToday} from '../../features/session/useSession';
import {Chip} from '../../shared/ui/Chip';
import {LocalizedPicker} from '../../shared/ui/fields/DateTimeField';
import {OptionSheet} from '../../shared/ui/fields/OptionSheet';
import {Row} from '../../shared/ui/Layout';
import {useResidentText} from '../residents/useResidentText';

type FilterName = keyof AuditFilter;

const FILTER_NAMES: FilterName[] = ['residentId', 'memberId', 'fromDate', 'toDate'];

const isDateFilter = (name: FilterName): name is 'fromDate' | 'toDate' =>
  name === 'fromDate' || name === 'toDate';

type AuditFilterBarProps = {
  filter: AuditFilter;
  residents: Resident[];
  onChange: (filter: AuditFilter) => void;
};

/** One chip per filter. An unset chip opens its picker, and a set chip clears itself. */
export const AuditFilterBar = ({filter, residents, onChange}: AuditFilterBarProps) => {
  const {t} = useTranslation('audit');
  const {formatDate} = useFormat();
  const {buildResidentOption} = useResidentText();
  const today = useToday();
  const members = useMembers().data ?? [];
  const [openName, setOpenName] = useState<FilterName | null>(null);

  const optionsByName = {
    residentId: residents.map(buildResidentOption),
    memberId: members.map(({id, displayName, email}) => ({value: id, label: displayName || email})),
  };

  const formatValue = (name: FilterName, value: string): string =>
    isDateFilter(name)
      ? `${t(`filters.${name}`)} ${formatDate(value)}`
      : (optionsByName[name].find(option => option.value === value)?.label ?? '');

  const setValue = (name: FilterName, value: string | undefined) => {
    setOpenName(null);
    onChange({...filter, [name]: value});
  };

  return (
    <Row gap="small" isWrapping>
      {FILTER_NAMES.map(name => {
        const value = filter[name];
        return value ? (
          <Chip
            key={name}
            label={formatValue(name, value)}
            aria-label={t('removeFilter', {filter: formatValue(name, value)})}
            isSelected
            trailingIcon={X}
            style={styles.chip}
            onPress={() => setValue(name, undefined)}
          />
        ) : (
          <Chip
            key={name}
            label={t(`filters.${name}`)}
            trailingIcon={ChevronDown}
            style={[styles.chip, styles.unsetChip]}
            onPress={() => setOpenName(name)}
          />
        );
      })}
      {openName && isDateFilter(openName) && (
        <LocalizedPicker
          title={t(`filters.${openName}`)}
          mode="date"
          value={filter.fromDate ?? filter.toDate ?? today}
          onConfirm={date => setValue(openName, date)}
          onCancel={() => setOpenName(null)}
        />
      )}
      {openName && !isDateFilter(openName) && (
        <OptionSheet
          title={t(`filters.${openName}`)}
          options={sortBy(optionsByName[openName], [option => foldText(option.label)])}
          onSelect={value => setValue(openName, value)}
          onClose={() => setOpenName(null)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: {flexGrow: 1, minWidth: 140, justifyContent: 'space-between'},
  unsetChip: {minWidth: 170},
});
