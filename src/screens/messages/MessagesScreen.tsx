import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation, useRoute} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';

import {type TabRoutes, useAppNavigation} from '../../features/navigation/routes';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {EmptyState} from '../../shared/ui/EmptyState';
import {SplitView} from '../../shared/ui/SplitView';
import {ConversationList} from '../../widgets/messages/ConversationList';
import {Thread} from '../../widgets/messages/Thread';

type TabProps = BottomTabScreenProps<TabRoutes, 'Messages'>;

export const MessagesScreen = () => {
  const {t} = useTranslation('messages');
  const navigation = useAppNavigation();
  const tabNavigation = useNavigation<TabProps['navigation']>();
  const selectedId = useRoute<TabProps['route']>().params?.conversationId;
  const isTablet = useIsTablet();

  if (!isTablet) {
    return (
      <ConversationList
        onSelect={conversationId => navigation.navigate('Thread', {conversationId})}
      />
    );
  }
  return (
    <SplitView
      list={
        <ConversationList
          selectedId={selectedId}
          onSelect={conversationId => tabNavigation.setParams({conversationId})}
        />
      }
      detail={
        selectedId ? (
          <Thread key={selectedId} conversationId={selectedId} />
        ) : (
          <EmptyState
            icon={MessageCircle}
            title={t('select.title')}
            message={t('select.message')}
            isFilling
          />
        )
      }
    />
  );
};
