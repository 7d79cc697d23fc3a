import {useTranslation} from 'react-i18next';

import {setSlotTimesCall} from '../../../domain/doses/calls';
import {SLOTS} from '../../../domain/facility/slots';
import {useCall} from '../../features/api/useCall';
import {useFacility} from '../../features/session/useSession';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {Card} from '../../shared/ui/Card';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Notice} from '../../shared/ui/Notice';
import {useToast} from '../../shared/ui/overlay/Toast';
import {SlotTimeField} from '../../widgets/facility/SlotTimeField';

export const DoseTimesScreen = () => {
  const {t} = useTranslation(['facility', 'common']);
  const closeScreen = useCloseScreen();
  const {showSuccess} = useToast();
  const {slotTimes} = useFacility();
  const setSlotTimes = useCall(setSlotTimesCall);
  const form = useAppForm({
    schema: setSlotTimesCall.input,
    defaultValues: {slotTimes},
    onSubmit: async values => {
      await setSlotTimes.mutateAsync(values);
      showSuccess(t('common:saved'));
      closeScreen();
    },
  });

  return (
    <FormScreen title={t('doseTimes')} form={form} submitLabel={t('common:save')}>
      <Card>
        {SLOTS.map(slot => (
          <FormField key={slot} form={form} name={`slotTimes.${slot}`}>
            {field => <SlotTimeField {...field} slot={slot} />}
          </FormField>
        ))}
      </Card>
      <Notice message={t('doseTimesNotice')} />
    </FormScreen>
  );
};
