import Columns from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportOptions} from '../../../domain/import/calls';
import type {ImportDraft} from '../../features/import/useResidentImport';
import {useFormat} from '../../features/localisation/useFormat';
import {Card, RowsCard} from '../../shared/ui/Card';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {IconDisc} from '../../shared/ui/Icon';
import {ListRow} from '../../shared/ui/ListRow';
import {Notice} from '../../shared/ui/Notice';
import {ColumnFieldList} from './ColumnFieldList';
import {DateOrderQuestion} from './DateOrderQuestion';
import {useImportText} from './useImportText';

type ImportSettingsProps = {
  draft: ImportDraft;
  isBusy: boolean;
  onPickFile: () => void;
  onChange: (options: ImportOptions) => void;
};

/** The file and how it is read: its sheet, columns and date order. */
export const ImportSettings = ({draft, isBusy, onPickFile, onChange}: ImportSettingsProps) => {
  const {t} = useTranslation('residentImport');
  const {joinList, joinParts} = useFormat();
  const {formatField, formatHeading} = useImportText();
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const {file, options, preview} = draft;

  const ignoredHeadings = preview.columns.flatMap(({heading, example, field}, index) =>
    !field && (heading || example) ? [formatHeading(heading, index)] : [],
  );
  const missingFields = preview.problems.flatMap(({reason, field}) =>
    reason === 'missingColumn' && field ? [formatField(field)] : [],
  );
  const isExpanded = isEditingColumns || missingFields.length > 0;

  // Overlapping previews could resolve out of order.
  const handleChange = (changed: ImportOptions) => !isBusy && onChange(changed);

  return (
    <>
      <RowsCard>
        <ListRow
          title={joinParts(file.fileName)}
          subtitle={t('chooseAnother')}
          leading={<IconDisc icon={FileSpreadsheet} tone="teal" />}
          disabled={isBusy}
          onPress={onPickFile}
        />
        <ListRow
          title={t('columns.title')}
          subtitle={
            ignoredHeadings.length > 0
              ? t('columns.ignored', {headings: joinList(ignoredHeadings)})
              : t('columns.allUsed')
          }
          leading={<IconDisc icon={Columns} tone="violet" />}
          aria-expanded={isExpanded}
          onPress={() => setIsEditingColumns(!isExpanded)}
        />
      </RowsCard>
      {missingFields.length > 0 && (
        <Notice tone="amber" message={t('columns.missing', {fields: joinList(missingFields)})} />
      )}
      {isExpanded && (
        <ColumnFieldList
          columns={preview.columns}
          onChange={columns => {
            setIsEditingColumns(true);
            handleChange({...options, columns});
          }}
        />
      )}
      {preview.sheetNames.length > 1 && (
        <Card>
          <ChoiceField
            label={t('sheet')}
            hint={t('sheetHint')}
            options={preview.sheetNames.map(name => ({value: name, label: name}))}
            value={preview.sheetName}
            onChange={sheetName => handleChange({sheetName})}
          />
        </Card>
      )}
      {preview.ambiguousDate !== null && (
        <DateOrderQuestion
          example={preview.ambiguousDate}
          value={options.dateOrder}
          onChange={dateOrder => handleChange({...options, dateOrder})}
        />
      )}
    </>
  );
};
