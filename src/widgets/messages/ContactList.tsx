import Users from 'lucide-react-native/icons/users';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Contact} from '../../../domain/messages/calls';
import {filterBySearch} from '../../../domain/text/search';
import {useContacts} from '../../features/api/messagesApi';
import {AppText} from '../../shared/ui/AppText';
import {RowsCard} from '../../shared/ui/Card';
import {EmptyState, NoMatches} from '../../shared/ui/EmptyState';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {DataList} from '../../shared/ui/screen/DataList';

type ContactListProps = {
  residentId: string | null;
  selectedIds: string[];
  onToggle: (contact: Contact) => void;
  header: ReactNode;
};

export const ContactList = ({residentId, selectedIds, onToggle, header}: ContactListProps) => {
  const {t} = useTranslation(['messages', 'common']);
  const contacts = useContacts(residentId);
  const [searchText, setSearchText] = useState('');
  const getRoleName = ({role}: Contact): string => t(`common:roles.${role}`);
  const getSearchText = (contact: Contact): string =>
    `${contact.displayName} ${getRoleName(contact)}`;
  const matches = contacts.data && filterBySearch(contacts.data, searchText, getSearchText);

  return (
    <DataList
      source={{...contacts, data: matches}}
      header={
        <>
          {header}
          <AppText role="heading" aria-level={2} variant="name">
            {t('new.choosePeople')}
          </AppText>
          <SearchField label={t('new.search')} value={searchText} onChange={setSearchText} />
        </>
      }
      renderItem={contact => (
        <RowsCard>
          <CheckboxField
            label={contact.displayName}
            hint={getRoleName(contact)}
            value={selectedIds.includes(contact.id)}
            onChange={() => onToggle(contact)}
          />
        </RowsCard>
      )}
      empty={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState icon={Users} title={t('new.empty.title')} message={t('new.empty.message')} />
        )
      }
    />
  );
};
