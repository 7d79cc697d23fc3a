import {listContacts} from './listContacts';
import {openConversation} from './openConversation';

export const MESSAGE_HANDLERS = [listContacts, openConversation];
