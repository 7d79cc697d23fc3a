import {RESIDENTS} from '../../../domain/residents/resident';
import {queryOverdueWitnesses} from '../../../domain/stock/queries';
import {STOCK_ENTRIES, type StockEntry} from '../../../domain/stock/stock';
import {raiseAlert} from '../alerts/raiseAlert';
import type {Dependencies} from '../dependencies';
import {processJobItems} from '../job/processJobItems';
import {type FacilityOperation, requireDocument} from '../store/operation';

const alertUnwitnessed = async (operation: FacilityOperation, {id}: StockEntry): Promise<void> => {
  const entry = await requireDocument(operation, STOCK_ENTRIES, id);
  if (entry.witnessDueAt === null) {
    return;
  }
  const {prescriptionId, medicineName, at} = entry;
  const resident = await requireDocument(operation, RESIDENTS, entry.residentId);
  operation.changes.save(STOCK_ENTRIES, {...entry, witnessDueAt: null});
  await raiseAlert(operation, resident, id, {
    kind: 'unwitnessed',
    details: {prescriptionId, medicineName, at},
  });
};

export const runWitnessJob = (dependencies: Dependencies): Promise<void> =>
  processJobItems(
    dependencies,
    queryOverdueWitnesses({now: dependencies.clock.getNow()}),
    alertUnwitnessed,
  );
