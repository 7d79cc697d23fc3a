import {useTranslation} from 'react-i18next';

import type {OrderWarning} from '../../../domain/prescriptions/prescription';
import {Notice} from '../../shared/ui/Notice';
import {useOrderText} from './useOrderText';

type OrderWarningNoticesProps = {warnings: OrderWarning[]; overrideReason?: string | null};

export const OrderWarningNotices = ({warnings, overrideReason}: OrderWarningNoticesProps) => {
  const {t} = useTranslation('prescriptions');
  const {formatWarning} = useOrderText();

  return (
    <>
      {warnings.map((warning, index) => (
        <Notice key={index} tone="red" message={formatWarning(warning)} />
      ))}
      {warnings.length > 0 && overrideReason ? (
        <Notice tone="amber" message={t('warnings.override', {reason: overrideReason})} />
      ) : null}
    </>
  );
};
