import {useTranslation} from 'react-i18next';

import type {ImportField} from '../../../domain/import/columns';

export const useImportText = () => {
  const {t} = useTranslation(['residentImport', 'residents']);

  const formatField = (field: ImportField): string =>
    field === 'firstName' || field === 'lastName'
      ? t(`fields.${field}`)
      : t(`residents:fields.${field}`);

  const formatHeading = (heading: string, columnIndex: number): string =>
    heading || t('columns.unnamed', {number: columnIndex + 1});

  return {formatField, formatHeading};
};
