import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {setResidentStatusCall} from '../../../domain/residents/calls';
import {FORMER_STATUSES, type Resident} from '../../../domain/residents/resident';
import {useCall} from '../../features/api/useCall';
import {AppText} from '../../shared/ui/AppText';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {ResidentRow} from './ResidentRow';

const departureSchema = z.object({status: z.enum(FORMER_STATUSES), isDeathConfirmed: z.boolean()});

type DepartureSheetProps = {title: string; resident: Resident; onClose: () => void};

export const DepartureSheet = ({title, resident, onClose}: DepartureSheetProps) => {
  const {t} = useTranslation('residents');
  const setResidentStatus = useCall(setResidentStatusCall);
  const form = useAppForm({
    schema: departureSchema,
    defaultValues: {isDeathConfirmed: false},
    onSubmit: ({status}) =>
      setResidentStatus.mutateAsync({residentId: resident.id, status}).then(onClose),
  });
  const {status, isDeathConfirmed} = form.watch();
  const statuses = FORMER_STATUSES.filter(candidate => candidate !== resident.status);

  return (
    <Sheet title={title} onClose={onClose}>
      <ResidentRow resident={resident} />
      <FormField form={form} name="status">
        {field => (
          <ChoiceField
            {...field}
            label={t('departure.question')}
            options={buildOptions(statuses, name => t(`statuses.${name}`))}
          />
        )}
      </FormField>
      <AppText color="muted">{t('departure.consequences')}</AppText>
      {status === 'deceased' && (
        <FormField form={form} name="isDeathConfirmed">
          {field => (
            <CheckboxField
              {...field}
              label={t('departure.confirmDeath', {name: resident.fullName})}
              hint={t('departure.deathHint')}
            />
          )}
        </FormField>
      )}
      {status && (
        <SubmitButton
          form={form}
          label={t(`departure.submit.${status}`)}
          isDestructive
          disabled={status === 'deceased' && !isDeathConfirmed}
        />
      )}
    </Sheet>
  );
};
