import {chunk} from 'es-toolkit';

import {
  importResidentsCall,
  type ImportRow,
  listImportableRows,
} from '../../../domain/import/calls';
import {buildIdentityKey} from '../../../domain/import/duplicates';
import {buildImportPreview} from '../../../domain/import/preview';
import {queryAllResidents} from '../../../domain/residents/queries';
import {getLocalDate} from '../../../domain/time/zone';
import {handleMemberCall} from '../calls/handler';
import {admitResident} from '../residents/admitResident';
import {incrementCounter} from '../store/counters';
import type {FacilityOperation} from '../store/operation';
import {readSheets} from './readSheets';

/** Keeps a commit under Firestore's 10 MiB request limit, even with full-length histories. */
const RESIDENTS_PER_COMMIT = 100;

/** Admits the rows that are still new, and returns their count. */
const admitNewRows = async (operation: FacilityOperation, rows: ImportRow[]): Promise<number> => {
  const {changes, facility} = operation;
  // Serializes concurrent imports, so that the duplicate check still holds at commit time.
  await incrementCounter(changes, `imports_${facility.id}`);
  const residents = await changes.list(queryAllResidents({facilityId: facility.id}));
  const existingKeys = new Set(residents.map(buildIdentityKey));
  const newRows = rows.filter(row => !existingKeys.has(buildIdentityKey(row)));

  await Promise.all(
    newRows.map(({rowNumber, status, ...profile}) => admitResident(operation, profile)),
  );
  return newRows.length;
};

export const importResidents = handleMemberCall(importResidentsCall, async (input, context) => {
  const {fileBase64, fileName, commit, ...options} = input;
  const {changes, facility, now} = context;

  const sheets = await readSheets(Buffer.from(fileBase64, 'base64'), fileName);
  const preview = buildImportPreview(sheets, {
    ...options,
    residents: await changes.list(queryAllResidents({facilityId: facility.id})),
    today: getLocalDate(now, facility.timezone),
  });

  let added = 0;
  if (commit) {
    for (const rows of chunk(listImportableRows(preview), RESIDENTS_PER_COMMIT)) {
      added += await context.runSeparately(operation => admitNewRows(operation, rows));
    }
  }
  return {...preview, added};
});
