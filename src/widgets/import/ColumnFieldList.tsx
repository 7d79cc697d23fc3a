import {useTranslation} from 'react-i18next';

import type {ImportPreview} from '../../../domain/import/calls';
import {assignColumn, type ColumnFields, IMPORT_FIELDS} from '../../../domain/import/columns';
import {Card} from '../../shared/ui/Card';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {buildOptions} from '../../shared/ui/option';
import {useImportText} from './useImportText';

const CHOICES = [...IMPORT_FIELDS, 'ignore'] as const;

type ColumnFieldListProps = {
  columns: ImportPreview['columns'];
  onChange: (fields: ColumnFields) => void;
};

/** One picker per non-empty column of the file, which assigns it to a field. */
export const ColumnFieldList = ({columns, onChange}: ColumnFieldListProps) => {
  const {t} = useTranslation('residentImport');
  const {formatField, formatHeading} = useImportText();
  const fields = columns.map(column => column.field);
  const options = buildOptions(CHOICES, choice =>
    choice === 'ignore' ? t('columns.ignore') : formatField(choice),
  );

  return (
    <Card>
      {columns.map(
        ({heading, example, field}, index) =>
          Boolean(heading || example) && (
            <SelectField
              key={index}
              label={formatHeading(heading, index)}
              hint={example && t('columns.example', {example})}
              options={options}
              value={field ?? 'ignore'}
              onChange={choice =>
                onChange(assignColumn(fields, index, choice === 'ignore' ? null : choice))
              }
            />
          ),
      )}
    </Card>
  );
};
