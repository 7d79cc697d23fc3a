import {useTranslation} from 'react-i18next';

import type {EditableProfile} from '../../../domain/residents/mergeProfile';
import {RESUSCITATION_WISHES} from '../../../domain/residents/resident';
import {useToday} from '../../features/session/useSession';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';
import {AllergiesField} from './AllergiesField';
import {ContactsFields} from './ContactsFields';

const TYPICAL_BIRTH_DATE = '1940-01-01';

type ProfileFieldsProps = {form: AppForm<EditableProfile>};

/** What an admission needs. */
export const IdentityFields = ({form}: ProfileFieldsProps) => {
  const {t} = useTranslation('residents');
  const today = useToday();

  return (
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
      <FormField form={form} name="admittedAt">
        {field => (
          <DateTimeField
            {...field}
            mode="date"
            label={t('fields.admittedAt')}
            initialValue={today}
          />
        )}
      </FormField>
      <FormField form={form} name="allergies">
        {field => <AllergiesField {...field} />}
      </FormField>
      {form.watch('allergies').length === 0 && (
        <FormField form={form} name="allergiesAsked">
          {field => <CheckboxField {...field} label={t('allergies.confirmNone')} />}
        </FormField>
      )}
    </Card>
  );
};

export const CareFields = ({form}: ProfileFieldsProps) => {
  const {t} = useTranslation('residents');

  return (
    <>
      <CaptionedGroup caption={t('sections.health')}>
        <Card>
          <FormField form={form} name="resuscitation">
            {field => (
              <ChoiceField
                {...field}
                label={t('fields.resuscitation')}
                hint={t('resuscitationHint')}
                options={buildOptions(RESUSCITATION_WISHES, wish => t(`resuscitation.${wish}`))}
              />
            )}
          </FormField>
          <FormField form={form} name="emergencyNotes">
            {field => <TextField {...field} label={t('fields.emergencyNotes')} multiline />}
          </FormField>
          <FormField form={form} name="history">
            {field => <TextField {...field} label={t('fields.history')} multiline />}
          </FormField>
        </Card>
      </CaptionedGroup>
      <ContactsFields form={form} />
    </>
  );
};
