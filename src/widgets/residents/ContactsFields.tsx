import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MAX_CONTACT_COUNT} from '../../../domain/residents/calls';
import type {EditableProfile} from '../../../domain/residents/mergeProfile';
import {AppText} from '../../shared/ui/AppText';
import {Button, IconButton} from '../../shared/ui/Button';
import {CaptionedGroup, Card} from '../../shared/ui/Card';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {Column, Divider, Row} from '../../shared/ui/Layout';

const EMPTY_CONTACT = {name: '', relationship: '', phone: ''};

type ContactsFieldsProps = {form: AppForm<EditableProfile>};

export const ContactsFields = ({form}: ContactsFieldsProps) => {
  const {t} = useTranslation(['residents', 'common']);
  const {fields, append, remove} = useFieldArray({control: form.control, name: 'contacts'});

  return (
    <CaptionedGroup caption={t('fields.contacts')}>
      <Card>
        {fields.map(({id}, index) => {
          const title = t('contacts.numbered', {number: index + 1});
          return (
            <Column key={id} role="group" aria-label={title}>
              <Row isSpread>
                <AppText variant="strong">{title}</AppText>
                <IconButton
                  label={t('common:removeItem', {item: title})}
                  icon={X}
                  color="muted"
                  onPress={() => remove(index)}
                />
              </Row>
              <FormField form={form} name={`contacts.${index}.name`}>
                {field => (
                  <TextField
                    {...field}
                    label={t('contacts.name')}
                    autoCapitalize="words"
                    autoCorrect={false}
                  />
                )}
              </FormField>
              <FormField form={form} name={`contacts.${index}.relationship`}>
                {field => <TextField {...field} label={t('contacts.relationship')} />}
              </FormField>
              <FormField form={form} name={`contacts.${index}.phone`}>
                {field => <TextField {...field} label={t('contacts.phone')} inputMode="tel" />}
              </FormField>
              <Divider />
            </Column>
          );
        })}
        {fields.length < MAX_CONTACT_COUNT && (
          <Button
            label={t('contacts.add')}
            variant="neutral"
            icon={Plus}
            onPress={() => append(EMPTY_CONTACT)}
          />
        )}
      </Card>
    </CaptionedGroup>
  );
};
