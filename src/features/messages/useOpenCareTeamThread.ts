import {getCareTeamConversationId} from '../../../domain/messages/conversation';
import {useAppNavigation} from '../navigation/routes';

/** Returns a function that opens a resident's care-team thread. It needs no network. */
export const useOpenCareTeamThread = (): ((residentId: string) => void) => {
  const navigation = useAppNavigation();
  return residentId =>
    navigation.navigate('Thread', {conversationId: getCareTeamConversationId(residentId)});
};
