import {importResidentsCall} from '../../../domain/import/calls';
import {buildImportInput, buildResidentsCsv} from '../../support/spreadsheets';

export const IMPORT_EXPECTATIONS = [
  {
    call: importResidentsCall,
    allowedRoles: ['admin'],
    namesNoDocument: true,
    buildInput: () => buildImportInput(buildResidentsCsv(1), {commit: true}),
  },
];
