import {useTranslation} from 'react-i18next';

import {CONSCIOUSNESS_LEVELS} from '../../../domain/vitals/news2';
import {OXYGEN_SUPPLIES, type VitalsFormValues} from '../../../domain/vitals/vitalsForm';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';

type AssessmentFieldsProps = {form: AppForm<VitalsFormValues>};

/** Oxygen and consciousness. Both are optional, so a second tap clears a choice. */
export const AssessmentFields = ({form}: AssessmentFieldsProps) => {
  const {t} = useTranslation('vitals');
  return (
    <CaptionedGroup caption={t('form.assessment')}>
      <Card>
        <FormField form={form} name="oxygenSupply">
          {({value, onChange}) => (
            <ChoiceField
              label={t('news2.parts.oxygen')}
              options={buildOptions(OXYGEN_SUPPLIES, supply => t(`oxygenSupplies.${supply}`))}
              value={value}
              onChange={choice => onChange(choice === value ? null : choice)}
            />
          )}
        </FormField>
        <FormField form={form} name="consciousness">
          {({value, onChange}) => (
            <ChoiceField
              label={t('news2.parts.consciousness')}
              options={buildOptions(CONSCIOUSNESS_LEVELS, level => t(`consciousness.${level}`))}
              value={value}
              onChange={choice => onChange(choice === value ? null : choice)}
            />
          )}
        </FormField>
      </Card>
    </CaptionedGroup>
  );
};
