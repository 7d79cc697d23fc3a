import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {buildPhoneUrl} from '../../../domain/residents/phone';
import type {Contact} from '../../../domain/residents/resident';
import {useFormat} from '../../features/localisation/useFormat';
import {IconButton} from '../../shared/ui/Button';
import {CaptionedGroup, RowsCard} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {useToast} from '../../shared/ui/overlay/Toast';

type ContactsCardProps = {contacts: Contact[]};

export const ContactsCard = ({contacts}: ContactsCardProps) => {
  const {t} = useTranslation('residents');
  const {joinParts} = useFormat();
  const {showError} = useToast();

  const dialNumber = (phone: string) =>
    Linking.openURL(buildPhoneUrl(phone)).catch(() => showError('cannotDial'));

  return (
    <CaptionedGroup caption={t('fields.contacts')}>
      <RowsCard>
        {contacts.length === 0 && <ListRow title={t('nothingRecorded')} titleVariant="body" />}
        {contacts.map(({name, relationship, phone}, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={joinParts(relationship, phone)}
            trailing={
              phone !== '' && (
                <IconButton
                  label={t('contacts.call', {name})}
                  icon={Phone}
                  color="blue"
                  onPress={() => dialNumber(phone)}
                />
              )
            }
          />
        ))}
      </RowsCard>
    </CaptionedGroup>
  );
};
