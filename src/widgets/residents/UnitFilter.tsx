import {compact, uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useActiveResidents} from '../../features/api/residentsApi';
import {ChoiceChips} from '../../shared/ui/fields/ChoiceField';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {buildOptions} from '../../shared/ui/option';

export const ALL_UNITS = '';

/** More units than this would push the list off a phone's screen. */
const MAX_CHIP_COUNT = 4;

type UnitFilterProps = {value: string; onChange: (unit: string) => void};

/** Renders nothing in a home that does not use units. */
export const UnitFilter = ({value, onChange}: UnitFilterProps) => {
  const {t} = useTranslation('residents');
  const residents = useActiveResidents().data ?? [];
  const units = uniq(compact([value, ...residents.map(resident => resident.unit)])).sort();

  if (units.length === 0) {
    return null;
  }
  const Picker = units.length > MAX_CHIP_COUNT ? SelectField : ChoiceChips;
  return (
    <Picker
      label={t('fields.unit')}
      options={buildOptions([ALL_UNITS, ...units], unit => unit || t('allUnits'))}
      value={value}
      onChange={onChange}
    />
  );
};
