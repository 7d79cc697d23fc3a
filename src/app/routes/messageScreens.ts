import {getThreadPath} from '../../../domain/messages/threadPath';
import type {MessageRoutes} from '../../features/navigation/messageRoutes';
import {NewConversationScreen} from '../../screens/messages/NewConversationScreen';
import {ThreadScreen} from '../../screens/messages/ThreadScreen';
import type {ScreenTable} from './screenTable';

export const MESSAGE_SCREENS: ScreenTable<MessageRoutes> = {
  Thread: {component: ThreadScreen, path: getThreadPath(':conversationId'), right: 'useApp'},
  NewConversation: {component: NewConversationScreen, path: 'new-conversation', right: 'useApp'},
};
