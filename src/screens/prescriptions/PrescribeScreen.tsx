import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {LocalDate} from '../../../domain/time/localDate';
import {usePrescription} from '../../features/api/prescriptionsApi';
import {useResident} from '../../features/api/residentsApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {combineSources, DataView} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {useToast} from '../../shared/ui/overlay/Toast';
import {Screen, ScrollScreen} from '../../shared/ui/screen/Screen';
import {OrderForm} from '../../widgets/prescriptions/OrderForm';

export const PrescribeScreen = ({route, navigation}: AppScreenProps<'Prescribe'>) => {
  const {residentId, prescriptionId = null} = route.params;
  const {t} = useTranslation(['prescriptions', 'common']);
  const {showSuccess} = useToast();
  const resident = useResident(residentId);
  const current = usePrescription(prescriptionId);
  const [saved, setSaved] = useState<{firstDoseDate: LocalDate | null} | null>(null);
  const title = t(prescriptionId ? 'editTitle' : 'prescribe');

  const handleSaved = (firstDoseDate: LocalDate | null) => {
    setSaved({firstDoseDate});
    showSuccess(t('common:saved'));
  };

  if (saved) {
    const {firstDoseDate} = saved;
    return (
      <ScrollScreen title={title} width="form">
        <EmptyState icon={CircleCheck} title={t('saved.title')} message={t('saved.message')}>
          {firstDoseDate ? (
            <Button
              label={t('saved.seeSchedule')}
              onPress={() => navigation.replace('Week', {residentId, firstDate: firstDoseDate})}
            />
          ) : null}
          <Button label={t('common:done')} variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const loaded =
    resident.data && current.data !== undefined
      ? {resident: resident.data, current: current.data}
      : undefined;
  return (
    <Screen title={title} width="form">
      <DataView source={combineSources(loaded, [resident, current])}>
        {data => <OrderForm {...data} onSaved={handleSaved} />}
      </DataView>
    </Screen>
  );
};
