import type {AppScreenProps} from '../../features/navigation/routes';
import {Thread} from '../../widgets/messages/Thread';

export const ThreadScreen = ({route}: AppScreenProps<'Thread'>) => {
  const {conversationId} = route.params;
  return <Thread key={conversationId} conversationId={conversationId} />;
};
