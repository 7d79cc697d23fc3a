import {useLinkTo} from '@react-navigation/native';

import {getCareTeamConversationId} from '../../../domain/messages/conversation';
import {getThreadPath} from '../../../domain/messages/threadPath';

/** Returns a function that opens a resident's care-team thread. It needs no network. */
export const useOpenCareTeamThread = (): ((residentId: string) => void) => {
  const linkTo = useLinkTo();
  return residentId => linkTo(`/${getThreadPath(getCareTeamConversationId(residentId))}`);
};
