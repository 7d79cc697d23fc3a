import BookLock from 'lucide-react-native/icons/book-lock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePrescription} from '../../features/api/prescriptionsApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {LoadStatus} from '../../shared/ui/DataView';
import {Notice} from '../../shared/ui/Notice';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {OrderResident} from '../../widgets/prescriptions/OrderResident';
import {OrderSummaryCard} from '../../widgets/prescriptions/OrderSummaryCard';
import {OrderWarningNotices} from '../../widgets/prescriptions/OrderWarningNotices';
import {StopOrderSheet} from '../../widgets/prescriptions/StopOrderSheet';
import {VersionHistory} from '../../widgets/prescriptions/VersionHistory';

export const PrescriptionScreen = ({route, navigation}: AppScreenProps<'Prescription'>) => {
  const {prescriptionId} = route.params;
  const {t} = useTranslation(['prescriptions', 'stock', 'common']);
  const canPrescribe = useHasRight('prescribe');
  const source = usePrescription(prescriptionId);
  const [isStopping, setIsStopping] = useState(false);
  const prescription = source.data;

  return (
    <ScrollScreen title={t('title')} width="form">
      <LoadStatus source={source} />
      {prescription && (
        <>
          <OrderResident residentId={prescription.residentId} />
          <OrderSummaryCard order={prescription}>
            {prescription.status !== 'active' && (
              <Notice tone="muted" message={t('errors.prescriptionStopped')} />
            )}
            <OrderWarningNotices
              warnings={prescription.warnings}
              overrideReason={prescription.overrideReason}
            />
            {canPrescribe && prescription.status === 'active' && (
              <>
                <Button
                  label={t('common:edit')}
                  onPress={() =>
                    navigation.navigate('Prescribe', {
                      residentId: prescription.residentId,
                      prescriptionId,
                    })
                  }
                />
                <Button
                  label={t('stop.label')}
                  variant="danger"
                  onPress={() => setIsStopping(true)}
                />
              </>
            )}
            {prescription.unitsPerDose !== null && (
              <Button
                label={t('stock:title')}
                variant="secondary"
                icon={BookLock}
                onPress={() => navigation.navigate('Register', {prescriptionId})}
              />
            )}
          </OrderSummaryCard>
          <VersionHistory prescription={prescription} />
          {isStopping && (
            <StopOrderSheet prescription={prescription} onClose={() => setIsStopping(false)} />
          )}
        </>
      )}
    </ScrollScreen>
  );
};
