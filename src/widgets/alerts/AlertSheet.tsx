import {useTranslation} from 'react-i18next';

import type {Alert} from '../../../domain/alerts/alert';
import {closeAlertCall} from '../../../domain/alerts/calls';
import {useCall} from '../../features/api/useCall';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {Avatar} from '../../shared/ui/Avatar';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {ListRow} from '../../shared/ui/ListRow';
import {Notice} from '../../shared/ui/Notice';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {useToast} from '../../shared/ui/overlay/Toast';
import {useResidentText} from '../residents/useResidentText';
import {useAlertText} from './useAlertText';

type AlertSheetProps = {alert: Alert; onClose: () => void};

export const AlertSheet = ({alert, onClose}: AlertSheetProps) => {
  const {t} = useTranslation('alerts');
  const {formatDayTime, joinParts} = useFormat();
  const text = useAlertText()(alert);
  const {formatRoom} = useResidentText();
  const {showSuccess} = useToast();
  const navigation = useAppNavigation();
  const canClose = useHasRight('closeAlerts');
  const closeAlert = useCall(closeAlertCall);
  const form = useAppForm({
    schema: closeAlertCall.input,
    defaultValues: {alertId: alert.id, note: ''},
    onSubmit: async values => {
      await closeAlert.mutateAsync(values);
      showSuccess(t('closed'));
      onClose();
    },
  });

  const handleOpenRecord = () => {
    onClose();
    navigation.navigate('Resident', {residentId: alert.residentId, tab: text.tab});
  };

  return (
    <Sheet title={text.title} onClose={onClose}>
      <ListRow
        title={alert.residentName}
        titleVariant="name"
        subtitle={joinParts(
          formatRoom(alert),
          t('raisedAt', {time: formatDayTime(alert.createdAt)}),
        )}
        leading={<Avatar name={alert.residentName} />}
        onPress={form.formState.isDirty ? undefined : handleOpenRecord}
      />
      {text.details ? <Notice tone={text.tone} icon={text.icon} message={text.details} /> : null}
      {canClose && (
        <>
          <FormField form={form} name="note">
            {field => <TextField {...field} label={t('note')} multiline />}
          </FormField>
          <SubmitButton form={form} label={t('close')} />
        </>
      )}
    </Sheet>
  );
};
