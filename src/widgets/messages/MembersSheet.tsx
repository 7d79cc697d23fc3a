import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useMemberCardsById} from '../../features/api/messagesApi';
import {AppText} from '../../shared/ui/AppText';
import {Avatar} from '../../shared/ui/Avatar';
import {DataView} from '../../shared/ui/DataView';
import {ListRow} from '../../shared/ui/ListRow';
import {Sheet} from '../../shared/ui/overlay/Sheet';

type MembersSheetProps = {memberIds: string[]; onClose: () => void};

export const MembersSheet = ({memberIds, onClose}: MembersSheetProps) => {
  const {t} = useTranslation(['messages', 'common']);
  return (
    <Sheet title={t('members.title')} onClose={onClose}>
      <AppText color="muted">{t('members.hint')}</AppText>
      <DataView source={useMemberCardsById(memberIds)}>
        {cards => (
          <View>
            {sortBy(cards, [card => card.role !== 'family', 'displayName']).map(card => (
              <ListRow
                key={card.id}
                title={card.displayName}
                subtitle={t(`common:roles.${card.role}`)}
                leading={<Avatar name={card.displayName} />}
              />
            ))}
          </View>
        )}
      </DataView>
    </Sheet>
  );
};
