import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';

import {useConversations} from '../../features/api/messagesApi';
import {useUnreadCount} from '../../features/messages/useUnread';
import {useAppNavigation} from '../../features/navigation/routes';
import {Tile} from '../home/Tile';

export const UnreadMessagesTile = () => {
  const {t} = useTranslation('messages');
  const navigation = useAppNavigation();
  const conversations = useConversations().data;
  const unreadCount = useUnreadCount(conversations ?? []);

  return (
    <Tile
      label={t('unreadMessages')}
      count={conversations && unreadCount}
      icon={MessageCircle}
      tone="blue"
      onPress={() => navigation.navigate('Tabs', {screen: 'Messages'})}
    />
  );
};
