import {importResidents} from './importResidents';

export const IMPORT_HANDLERS = [importResidents];
