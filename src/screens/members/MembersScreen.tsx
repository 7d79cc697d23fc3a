import {sortBy} from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Member} from '../../../domain/members/member';
import {filterBySearch, foldText} from '../../../domain/text/search';
import {useMembers} from '../../features/api/membersApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {NoMatches} from '../../shared/ui/EmptyState';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {MemberRow} from '../../widgets/members/MemberRow';

const getSearchText = (member: Member): string => foldText(`${member.displayName} ${member.email}`);

export const MembersScreen = ({navigation}: AppScreenProps<'Members'>) => {
  const {t} = useTranslation('members');
  const members = useMembers();
  const [searchText, setSearchText] = useState('');
  const matches =
    members.data &&
    sortBy(filterBySearch(members.data, searchText, getSearchText), [getSearchText]);

  return (
    <Screen
      title={t('title')}
      action={
        <Button
          label={t('invite.label')}
          icon={Plus}
          onPress={() => navigation.navigate('InviteMember')}
        />
      }
    >
      <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
      <DataList
        source={{...members, data: matches}}
        renderItem={member => (
          <MemberRow
            member={member}
            onPress={() => navigation.navigate('Member', {memberId: member.id})}
          />
        )}
        empty={<NoMatches />}
      />
    </Screen>
  );
};
