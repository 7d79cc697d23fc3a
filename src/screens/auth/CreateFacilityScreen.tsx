import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createFacilityCall} from '../../../domain/facility/calls';
import {CURRENCIES} from '../../../domain/facility/currencies';
import {DEFAULT_SLOT_TIMES, SLOTS} from '../../../domain/facility/slots';
import {listTimezones} from '../../../domain/time/zone';
import {useCall} from '../../features/api/useCall';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {useServices} from '../../shared/ports/services';
import {Button} from '../../shared/ui/Button';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {SlotTimeField} from '../../widgets/facility/SlotTimeField';

const formatTimezone = (timezone: string): string =>
  timezone.replaceAll('_', ' ').replaceAll('/', ' / ');

type CreateFacilityScreenProps = {onCancel: () => void};

export const CreateFacilityScreen = ({onCancel}: CreateFacilityScreenProps) => {
  const {t} = useTranslation(['facility', 'auth', 'common']);
  const {locale} = useServices();
  const language = useLanguage();
  const timezoneOptions = useMemo(() => buildOptions(listTimezones(), formatTimezone), []);
  const currencyOptions = buildOptions(
    CURRENCIES,
    currency => `${t(`currencies.${currency}`)} (${currency})`,
  );

  const createFacility = useCall(createFacilityCall);
  const form = useAppForm({
    schema: createFacilityCall.input,
    defaultValues: {
      name: '',
      displayName: '',
      timezone: timezoneOptions.find(option => option.value === locale.getTimezone())?.value,
      currency: CURRENCIES.find(currency => currency === locale.getCurrency()),
      slotTimes: DEFAULT_SLOT_TIMES,
    },
    onSubmit: values => createFacility.mutateAsync({...values, language}),
  });

  return (
    <ScrollScreen title={t('create.title')} width="form">
      <Card>
        <FormField form={form} name="name">
          {field => <TextField {...field} label={t('name')} />}
        </FormField>
        <FormField form={form} name="displayName">
          {field => <TextField {...field} label={t('auth:yourName')} autoComplete="name" />}
        </FormField>
        <FormField form={form} name="timezone">
          {field => (
            <SelectField
              {...field}
              label={t('timezone')}
              hint={t('timezoneHint')}
              options={timezoneOptions}
            />
          )}
        </FormField>
        <FormField form={form} name="currency">
          {field => <SelectField {...field} label={t('currency')} options={currencyOptions} />}
        </FormField>
      </Card>
      <CaptionedGroup caption={t('doseTimes')}>
        <Card>
          {SLOTS.map(slot => (
            <FormField key={slot} form={form} name={`slotTimes.${slot}`}>
              {field => <SlotTimeField {...field} slot={slot} />}
            </FormField>
          ))}
        </Card>
      </CaptionedGroup>
      <SubmitButton form={form} label={t('create.submit')} />
      <Button label={t('common:cancel')} variant="link" onPress={onCancel} />
    </ScrollScreen>
  );
};
