import type {ReactNode} from 'react';

import {
  hasFileProblem,
  type ImportPreview,
  type ImportProblem,
  type ImportRow,
} from '../../../domain/import/calls';
import {combineSources} from '../../shared/ui/DataView';
import {DataList} from '../../shared/ui/screen/DataList';
import {ImportProblemCard} from './ImportProblemCard';
import {ImportRowCard} from './ImportRowCard';

type PreviewItem = {id: string} & ({problem: ImportProblem} | {row: ImportRow});

const listItems = ({problems, rows}: ImportPreview): PreviewItem[] => [
  ...problems.map((problem, index) => ({id: `problem-${index}`, problem})),
  ...rows.map(row => ({id: `row-${row.rowNumber}`, row})),
];

type ImportRowListProps = {preview: ImportPreview; children: ReactNode};

/** Lists the problems, then each row as it will be saved. `children` scroll above them. */
export const ImportRowList = ({preview, children}: ImportRowListProps) => (
  <DataList
    source={combineSources(hasFileProblem(preview) ? [] : listItems(preview), [])}
    header={children}
    renderItem={item =>
      'row' in item ? (
        <ImportRowCard row={item.row} />
      ) : (
        <ImportProblemCard problem={item.problem} />
      )
    }
    empty={null}
  />
);
