import {groupBy} from 'es-toolkit';
import Pill from 'lucide-react-native/icons/pill';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Prescription} from '../../../domain/prescriptions/prescription';
import {isDoseDay} from '../../../domain/prescriptions/regimen';
import {filterBySearch} from '../../../domain/text/search';
import {useActivePrnOrders} from '../../features/api/prescriptionsApi';
import {useActiveResidents} from '../../features/api/residentsApi';
import {useToday} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {combineSources} from '../../shared/ui/DataView';
import {EmptyState, NoMatches} from '../../shared/ui/EmptyState';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {StaleRoundNotice} from '../../widgets/medication/StaleRoundNotice';
import {PrnOrderRow} from '../../widgets/prn/PrnOrderRow';
import {PrnSheet} from '../../widgets/prn/PrnSheet';
import {ResidentIdentity} from '../../widgets/residents/ResidentIdentity';

export const PrnScreen = () => {
  const {t} = useTranslation(['doses', 'residents']);
  const today = useToday();
  const residents = useActiveResidents();
  const orders = useActivePrnOrders();
  const [searchText, setSearchText] = useState('');
  const [openedOrder, setOpenedOrder] = useState<Prescription | null>(null);
  const openedResident = residents.data?.find(({id}) => id === openedOrder?.residentId);

  const ordersByResidentId = groupBy(
    orders.data?.filter(order => isDoseDay(order, today)) ?? [],
    order => order.residentId,
  );
  const withOrders =
    orders.data && residents.data?.filter(resident => resident.id in ordersByResidentId);
  const matches =
    withOrders &&
    filterBySearch(withOrders, searchText, resident => `${resident.fullName} ${resident.room}`);

  return (
    <Screen title={t('prn.title')}>
      <SearchField label={t('residents:search')} value={searchText} onChange={setSearchText} />
      <DataList
        source={combineSources(matches, [residents, orders])}
        header={<StaleRoundNotice staleSince={orders.staleSince} />}
        renderItem={resident => (
          <Card>
            <ResidentIdentity resident={resident} />
            {ordersByResidentId[resident.id]?.map(order => (
              <PrnOrderRow key={order.id} order={order} onOpen={() => setOpenedOrder(order)} />
            ))}
          </Card>
        )}
        empty={
          searchText ? (
            <NoMatches />
          ) : (
            <EmptyState icon={Pill} title={t('prn.emptyTitle')} message={t('prn.emptyMessage')} />
          )
        }
      />
      {openedOrder && openedResident && (
        <PrnSheet
          resident={openedResident}
          openedOrder={openedOrder}
          onClose={() => setOpenedOrder(null)}
        />
      )}
    </Screen>
  );
};
