import {setResidentPhoto, withdrawPhoto} from './photoHandlers';
import {shareResult, withdrawResult} from './resultHandlers';

export const MEDIA_HANDLERS = [setResidentPhoto, shareResult, withdrawPhoto, withdrawResult];
