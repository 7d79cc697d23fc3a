import {Refusal} from '../../../domain/calls/refusal';
import {PRESCRIPTIONS} from '../../../domain/prescriptions/prescription';
import {canWitness, STOCK_ENTRIES} from '../../../domain/stock/stock';
import {stockEntrySchema, witnessEntrySchema} from '../../../domain/stock/stockEntryInput';
import {defineEntryProcessor} from '../entries/entryProcessor';
import {findOrderResidentId} from '../prescriptions/findOrderResidentId';
import {requireDocument} from '../store/operation';
import {recordMovement} from './recordMovement';

/** Also accepted after the order's stop, since leftover stock must still be disposed of. */
export const stockEntryProcessor = defineEntryProcessor({
  kind: 'stock',
  right: 'recordDoses',
  schema: stockEntrySchema,
  findResidentId: findOrderResidentId,

  apply: async (input, context) => {
    const order = await requireDocument(context, PRESCRIPTIONS, input.prescriptionId);
    if (order.unitsPerDose === null) {
      throw new Refusal('failed-precondition', 'notControlled');
    }
    await recordMovement(context, order, {...input, at: context.occurredAt});
    return 'saved';
  },
});

export const witnessEntryProcessor = defineEntryProcessor({
  kind: 'witness',
  right: 'witnessStock',
  schema: witnessEntrySchema,

  findResidentId: async ({stockEntryId}, context) =>
    (await requireDocument(context, STOCK_ENTRIES, stockEntryId)).residentId,

  apply: async (input, context) => {
    const {changes, member, occurredAt} = context;
    const entry = await requireDocument(context, STOCK_ENTRIES, input.stockEntryId);
    // A signature is personal, so a colleague cannot submit it as theirs.
    if (!canWitness(entry, member.id) || input.firstRecordedBy !== undefined) {
      throw new Refusal('permission-denied', 'witnessMustDiffer');
    }
    if (entry.witnessId === null) {
      changes.save(STOCK_ENTRIES, {
        ...entry,
        witnessId: member.id,
        witnessName: member.displayName,
        witnessedAt: occurredAt,
        witnessDueAt: null,
      });
    }
    return 'saved';
  },
});
