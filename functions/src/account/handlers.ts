import {deleteAccount} from './deleteAccount';
import {updateOwnProfile} from './updateOwnProfile';

export const ACCOUNT_HANDLERS = [deleteAccount, updateOwnProfile];
