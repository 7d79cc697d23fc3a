import BookLock from 'lucide-react-native/icons/book-lock';
import {useTranslation} from 'react-i18next';

import {formatMedicineName} from '../../../domain/prescriptions/prescription';
import {usePrescription} from '../../features/api/prescriptionsApi';
import {useRegister} from '../../features/api/stockApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {EmptyState} from '../../shared/ui/EmptyState';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {RegisterHeader} from '../../widgets/stock/RegisterHeader';
import {RegisterLineCard} from '../../widgets/stock/RegisterLineCard';

export const RegisterScreen = ({route}: AppScreenProps<'Register'>) => {
  const {prescriptionId} = route.params;
  const {t} = useTranslation('stock');
  const order = usePrescription(prescriptionId).data;
  const register = useRegister(prescriptionId);
  const medicineName = order ? formatMedicineName(order) : undefined;

  return (
    <Screen title={t('title')}>
      <DataList
        source={register}
        header={order && <RegisterHeader order={order} balance={register.balance} />}
        renderItem={line => <RegisterLineCard line={line} currentMedicineName={medicineName} />}
        empty={<EmptyState icon={BookLock} title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
};
