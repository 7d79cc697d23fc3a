import {Refusal} from '../../../domain/calls/refusal';
import {findCorrectionRefusal} from '../../../domain/doses/corrections';
import {PRESCRIPTIONS} from '../../../domain/prescriptions/prescription';
import {PRN_ENTRIES, type PrnEntry} from '../../../domain/prn/prnEntry';
import {prnEffectSchema, prnRetractionSchema} from '../../../domain/prn/prnEntryInput';
import {STOCK_ENTRIES} from '../../../domain/stock/stock';
import {defineEntryProcessor, type EntryContext} from '../entries/entryProcessor';
import {findOrderResidentId} from '../prescriptions/findOrderResidentId';
import {recordDoseStock} from '../stock/recordMovement';
import {requireDocument} from '../store/operation';

const requirePrnEntry = async (
  context: EntryContext,
  input: {prnEntryId: string; prescriptionId: string},
): Promise<PrnEntry> => {
  const entry = await requireDocument(context, PRN_ENTRIES, input.prnEntryId);
  if (entry.prescriptionId !== input.prescriptionId) {
    throw new Refusal('invalid-argument', 'invalid', {field: 'prescriptionId'});
  }
  return entry;
};

export const prnEffectProcessor = defineEntryProcessor({
  kind: 'prnEffect',
  right: 'recordDoses',
  schema: prnEffectSchema,
  findResidentId: findOrderResidentId,

  // If two nurses answer, the later arrival is shown and the audit trail keeps both.
  apply: async (input, context) => {
    const entry = await requirePrnEntry(context, input);
    context.changes.save(PRN_ENTRIES, {
      ...entry,
      effect: input.effect,
      effectAt: context.occurredAt,
      effectByName: context.member.displayName,
    });
    return 'saved';
  },
});

export const prnRetractionProcessor = defineEntryProcessor({
  kind: 'prnRetraction',
  right: 'recordDoses',
  schema: prnRetractionSchema,
  findResidentId: findOrderResidentId,

  apply: async (input, context) => {
    const {changes, member, occurredAt} = context;
    const entry = await requirePrnEntry(context, input);
    const refusal = findCorrectionRefusal(entry, member, occurredAt);
    if (refusal) {
      throw refusal;
    }
    if (entry.retractedAt !== null) {
      return 'saved';
    }
    changes.save(PRN_ENTRIES, {
      ...entry,
      retractedAt: occurredAt,
      retractedByName: member.displayName,
    });

    const order = await requireDocument(context, PRESCRIPTIONS, entry.prescriptionId);
    const usedUnits = (await changes.get(STOCK_ENTRIES, entry.id))?.quantity ?? 0;
    await recordDoseStock(context, order, {...input, at: occurredAt}, -usedUnits);
    return 'saved';
  },
});
