import {groupBy} from 'es-toolkit';
import pMap from 'p-map';

import {parseInput} from '../../../domain/calls/call';
import {Refusal} from '../../../domain/calls/refusal';
import {type EntryResult, submitEntriesCall} from '../../../domain/entries/calls';
import type {BaseEntry} from '../../../domain/entries/entry';
import {MEMBERS} from '../../../domain/members/member';
import {RESIDENTS} from '../../../domain/residents/resident';
import {handleMemberCall, type MemberContext, requireRight} from '../calls/handler';
import {requireDocument} from '../store/operation';
import {RECEIPTS} from '../store/receipts';
import type {EntryProcessor} from './entryProcessor';
import {ENTRY_PROCESSORS} from './entryProcessors';

const CONCURRENT_RESIDENT_COUNT = 20;

type RawEntry = {clientId: string; kind?: unknown};

/** `index` is the entry's position in the request, which the results keep. */
type ParsedEntry = {index: number; entry: BaseEntry; processor: EntryProcessor; residentId: string};

type IndexedResult = {index: number; result: EntryResult};

const getReceiptId = (entry: BaseEntry): string => `entry_${entry.clientId}`;

/** Any error but a Refusal fails the whole call, so that the device keeps the entry and retries. */
const buildRejection = (clientId: string, error: unknown): EntryResult => {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  return {clientId, outcome: 'rejected', reason: error.reason};
};

const parseEntry = async (
  raw: RawEntry,
  index: number,
  context: MemberContext,
): Promise<ParsedEntry | IndexedResult> => {
  try {
    const processor = ENTRY_PROCESSORS.find(({kind}) => kind === raw.kind);
    if (!processor) {
      throw new Refusal('invalid-argument', 'invalid', {field: 'kind'});
    }
    requireRight(context.member, processor.right);
    const entry = parseInput(processor.schema, raw);
    return {index, entry, processor, residentId: await processor.findResidentId(entry, context)};
  } catch (error) {
    return {index, result: buildRejection(raw.clientId, error)};
  }
};

const applyEntry = async (
  {entry, processor, residentId}: ParsedEntry,
  context: MemberContext,
): Promise<EntryResult> => {
  const {changes, now} = context;
  const {clientId, firstRecordedBy} = entry;
  const resident = await requireDocument(context, RESIDENTS, residentId);
  if (await changes.get(RECEIPTS, getReceiptId(entry))) {
    return {clientId, outcome: 'duplicate'};
  }

  const firstRecorder = firstRecordedBy
    ? await requireDocument(context, MEMBERS, firstRecordedBy)
    : null;
  const outcome = await processor.apply(entry, {
    ...context,
    resident,
    occurredAt: entry.at < now ? entry.at : now,
    firstRecordedByName: firstRecorder?.displayName ?? null,
  });
  changes.save(RECEIPTS, {id: getReceiptId(entry), result: outcome, createdAt: now});
  return {clientId, outcome};
};

const applyResidentEntries = async (
  entries: ParsedEntry[],
  context: MemberContext,
): Promise<IndexedResult[]> => {
  const {changes} = context;
  await Promise.all(
    entries.flatMap(({entry, processor, residentId}) => [
      changes.get(RESIDENTS, residentId),
      changes.get(RECEIPTS, getReceiptId(entry)),
      ...(processor.prefetch?.(entry, context, residentId) ?? []),
    ]),
  );

  const results: IndexedResult[] = [];
  for (const parsed of entries) {
    const result = await changes
      .runWithSavepoint(() => applyEntry(parsed, context))
      .catch(error => buildRejection(parsed.entry.clientId, error));
    results.push({index: parsed.index, result});
  }
  return results;
};

/** Applies entries in order, with one commit per resident. */
export const submitEntries = handleMemberCall(
  submitEntriesCall,
  async ({entries, authorId}, context) => {
    if (authorId !== undefined && authorId !== context.member.id) {
      throw new Refusal('permission-denied', 'notAllowed');
    }
    const checked = await Promise.all(entries.map((raw, index) => parseEntry(raw, index, context)));
    const rejected = checked.filter(item => 'result' in item);
    const accepted = checked.filter(item => 'entry' in item);

    const applied = await pMap(
      Object.values(groupBy(accepted, item => item.residentId)),
      residentEntries =>
        context.runSeparately(separate => applyResidentEntries(residentEntries, separate)),
      {concurrency: CONCURRENT_RESIDENT_COUNT},
    );

    const indexed = [...rejected, ...applied.flat()].sort(
      (first, second) => first.index - second.index,
    );
    return {results: indexed.map(({result}) => result)};
  },
);
