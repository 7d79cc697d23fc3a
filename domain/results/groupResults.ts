import {RESULT_KINDS, type ResultFile} from './resultFile';

const GROUP_KINDS = [...RESULT_KINDS, 'other'] as const;

export type ResultGroup = {kind: (typeof GROUP_KINDS)[number]; results: ResultFile[]};

const getGroupKind = ({kind}: ResultFile): ResultGroup['kind'] =>
  RESULT_KINDS.includes(kind) ? kind : 'other';

/** Groups results by kind in their given order. A kind from a newer version goes under `other`. */
export const groupResults = (results: ResultFile[]): ResultGroup[] =>
  GROUP_KINDS.map(kind => ({
    kind,
    results: results.filter(result => getGroupKind(result) === kind),
  })).filter(group => group.results.length > 0);
