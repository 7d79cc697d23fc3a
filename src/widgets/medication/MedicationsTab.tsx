import {sortBy} from 'es-toolkit';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Prescription} from '../../../domain/prescriptions/prescription';
import type {Resident} from '../../../domain/residents/resident';
import {useResidentDoses} from '../../features/api/dosesApi';
import {useActivePrescriptions, useStoppedPrescriptions} from '../../features/api/prescriptionsApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight, useToday} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Row} from '../../shared/ui/Layout';
import {ShowMoreButton} from '../../shared/ui/ShowMoreButton';
import {PrescriptionRows} from '../prescriptions/PrescriptionRows';
import {PrnOrderRow} from '../prn/PrnOrderRow';
import {PrnSheet} from '../prn/PrnSheet';
import {AwayButton, AwayNotice} from './AwayControls';
import {DoseRows} from './DoseRows';

type MedicationsTabProps = {resident: Resident};

export const MedicationsTab = ({resident}: MedicationsTabProps) => {
  const {t} = useTranslation(['prescriptions', 'doses']);
  const navigation = useAppNavigation();
  const residentId = resident.id;
  const canPrescribe = useHasRight('prescribe');
  const todaysDoses = useResidentDoses(residentId, useToday());
  const active = useActivePrescriptions(residentId);
  const stopped = useStoppedPrescriptions(residentId);
  const [openedOrder, setOpenedOrder] = useState<Prescription | null>(null);

  return (
    <>
      {resident.status === 'active' && (
        <Row gap="small" isWrapping>
          {canPrescribe && (
            <Button
              label={t('prescribe')}
              icon={Plus}
              isGrowing
              onPress={() => navigation.navigate('Prescribe', {residentId})}
            />
          )}
          <Button
            label={t('doses:week.open')}
            variant="secondary"
            icon={CalendarDays}
            isGrowing
            onPress={() => navigation.navigate('Week', {residentId})}
          />
          <AwayButton resident={resident} />
        </Row>
      )}
      <AwayNotice resident={resident} />
      <CaptionedGroup caption={t('active')}>
        <DataView source={active}>
          {prescriptions =>
            prescriptions.length > 0 ? (
              <PrescriptionRows prescriptions={sortBy(prescriptions, ['drug'])} />
            ) : (
              <EmptyState icon={Pill} title={t('empty.title')} message={t('empty.message')} />
            )
          }
        </DataView>
      </CaptionedGroup>
      <CaptionedGroup caption={t('doses:today.title')}>
        <DataView source={todaysDoses}>
          {doses => (
            <Card>
              {doses.length === 0 && (
                <AppText color="muted" isCentered>
                  {t('doses:today.empty')}
                </AppText>
              )}
              <DoseRows resident={resident} doses={doses} />
              {active.data
                ?.filter(order => order.prn)
                .map(order => (
                  <PrnOrderRow key={order.id} order={order} onOpen={() => setOpenedOrder(order)} />
                ))}
            </Card>
          )}
        </DataView>
      </CaptionedGroup>
      {stopped.data && stopped.data.length > 0 && (
        <CaptionedGroup caption={t('stoppedList')}>
          <PrescriptionRows prescriptions={stopped.data} />
          <ShowMoreButton pages={stopped} />
        </CaptionedGroup>
      )}
      {openedOrder && (
        <PrnSheet
          resident={resident}
          openedOrder={openedOrder}
          onClose={() => setOpenedOrder(null)}
        />
      )}
    </>
  );
};
