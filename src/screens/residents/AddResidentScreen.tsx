import {useTranslation} from 'react-i18next';

import {saveResidentCall} from '../../../domain/residents/calls';
import {useCall} from '../../features/api/useCall';
import type {AppScreenProps} from '../../features/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {useToast} from '../../shared/ui/overlay/Toast';
import {AllergiesField} from '../../widgets/residents/AllergiesField';

const TYPICAL_BIRTH_DATE = '1940-01-01';

export const AddResidentScreen = ({navigation}: AppScreenProps<'AddResident'>) => {
  const {t} = useTranslation('residents');
  const {showSuccess} = useToast();
  const saveResident = useCall(saveResidentCall);
  const form = useAppForm({
    schema: saveResidentCall.input,
    defaultValues: {
      fullName: '',
      birthDate: '',
      room: '',
      unit: '',
      allergies: [],
      allergiesAsked: false,
    },
    onSubmit: async values => {
      await saveResident.mutateAsync(values);
      showSuccess(t('add.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('add.title')} form={form} submitLabel={t('add.submit')}>
      <Card>
        <FormField form={form} name="fullName">
          {field => (
            <TextField
              {...field}
              label={t('fields.fullName')}
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
        </FormField>
        <FormField form={form} name="birthDate">
          {field => (
            <DateTimeField
              {...field}
              mode="date"
              label={t('fields.birthDate')}
              initialValue={TYPICAL_BIRTH_DATE}
            />
          )}
        </FormField>
        <FormField form={form} name="room">
          {field => <TextField {...field} label={t('fields.room')} />}
        </FormField>
        <FormField form={form} name="unit">
          {field => <TextField {...field} label={t('fields.unit')} hint={t('unitHint')} />}
        </FormField>
        <FormField form={form} name="allergies">
          {field => <AllergiesField {...field} />}
        </FormField>
        {form.watch('allergies')?.length === 0 && (
          <FormField form={form} name="allergiesAsked">
            {field => <CheckboxField {...field} label={t('allergies.confirmNone')} />}
          </FormField>
        )}
      </Card>
    </FormScreen>
  );
};
