import BookLock from 'lucide-react-native/icons/book-lock';
import {useTranslation} from 'react-i18next';

import {usePrescription} from '../../features/api/prescriptionsApi';
import {useRegister} from '../../features/api/stockApi';
import {useFormat} from '../../features/localisation/useFormat';
import type {AppScreenProps} from '../../features/navigation/routes';
import {RowsCard} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {ListRow} from '../../shared/ui/ListRow';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {RegisterHeader} from '../../widgets/stock/RegisterHeader';
import {WitnessControl} from '../../widgets/stock/WitnessControl';

export const RegisterScreen = ({route}: AppScreenProps<'Register'>) => {
  const {prescriptionId} = route.params;
  const {t} = useTranslation('stock');
  const {formatDayTime, joinParts} = useFormat();
  const order = usePrescription(prescriptionId).data;
  const register = useRegister(prescriptionId);

  return (
    <Screen title={t('title')}>
      <DataList
        source={register}
        header={order && <RegisterHeader order={order} balance={register.balance} />}
        renderItem={line => (
          <RowsCard>
            <ListRow
              title={joinParts(
                t(`lines.${line.movement}`, {quantity: line.quantity}),
                t('balanceAfter', {balance: line.balanceAfter}),
              )}
              subtitle={joinParts(formatDayTime(line.at), line.memberName, line.note)}
              trailing={<WitnessControl key={line.id} stockEntry={line} />}
            />
          </RowsCard>
        )}
        empty={<EmptyState icon={BookLock} title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
};
