import {chooseImportFile} from '../support/importFile';

const IMPORT_CSV = [
  'الاسم;تاريخ الميلاد;الغرفة;الحساسية;الحمية',
  'ليلى منصور;21/03/1938;21;البنسلين;',
  'يوسف العلوي;31/02/1941;22;;',
  'سعاد حمدان;02/11/1935;23;لا يوجد;',
  'سعاد حمدان;02/11/1935;23;;',
].join('\n');

const showImportPreview = async (page, t) => {
  await chooseImportFile(page, IMPORT_CSV, t('residentImport:chooseFile'));
  await page.getByText(t('residentImport:chooseAnother')).waitFor();
};

export const OFFICE_SCREENS = [
  {name: 'auditTrail', roles: ['admin'], path: '/audit'},
  {name: 'handover', roles: ['nurse', 'care'], path: '/handover'},
  {name: 'import', roles: ['admin'], path: '/import'},
  {name: 'importPreview', roles: ['admin'], path: '/import', prepare: showImportPreview},
  {
    name: 'importColumns',
    roles: ['admin'],
    path: '/import',
    prepare: async (page, t) => {
      await showImportPreview(page, t);
      await page.getByRole('button', {name: t('residentImport:columns.title')}).click();
    },
  },
];
