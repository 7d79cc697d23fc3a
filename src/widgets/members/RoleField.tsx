import {useTranslation} from 'react-i18next';

import {type Role, ROLES} from '../../../domain/access/rights';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import type {FieldProps} from '../../shared/ui/fields/FieldFrame';
import {buildOptions} from '../../shared/ui/option';

export const RoleField = (field: Omit<FieldProps<Role>, 'label'>) => {
  const {t} = useTranslation(['members', 'common']);
  return (
    <ChoiceField
      {...field}
      label={t('role')}
      hint={field.value ? t(`roleHints.${field.value}`) : undefined}
      options={buildOptions(ROLES, role => t(`common:roles.${role}`))}
    />
  );
};
