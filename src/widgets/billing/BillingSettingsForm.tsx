import {useTranslation} from 'react-i18next';

import type {BillingSettings} from '../../../domain/billing/billingSettings';
import {saveBillingSettingsCall} from '../../../domain/billing/calls';
import {useCall} from '../../features/api/useCall';
import {useCloseScreen} from '../../shared/hooks/useCloseScreen';
import {Card} from '../../shared/ui/Card';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {useToast} from '../../shared/ui/overlay/Toast';

type BillingSettingsFormProps = {settings: BillingSettings | null};

export const BillingSettingsForm = ({settings}: BillingSettingsFormProps) => {
  const {t} = useTranslation(['billing', 'common']);
  const closeScreen = useCloseScreen();
  const {showSuccess} = useToast();
  const saveSettings = useCall(saveBillingSettingsCall);
  const form = useAppForm({
    schema: saveBillingSettingsCall.input,
    defaultValues: settings ?? {address: '', taxNumber: '', paymentInstructions: ''},
    onSubmit: async values => {
      await saveSettings.mutateAsync(values);
      showSuccess(t('common:saved'));
      closeScreen();
    },
  });

  return (
    <FormScreen title={t('settings.title')} form={form} submitLabel={t('common:save')}>
      <Card>
        <FormField form={form} name="address">
          {field => (
            <TextField
              {...field}
              label={t('fields.address')}
              hint={t('settings.addressHint')}
              multiline
            />
          )}
        </FormField>
        <FormField form={form} name="taxNumber">
          {field => (
            <TextField
              {...field}
              label={t('fields.taxNumber')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </FormField>
        <FormField form={form} name="paymentInstructions">
          {field => (
            <TextField
              {...field}
              label={t('fields.paymentInstructions')}
              hint={t('settings.paymentHint')}
              multiline
            />
          )}
        </FormField>
      </Card>
    </FormScreen>
  );
};
