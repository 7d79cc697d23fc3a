import pMap from 'p-map';

import {FACILITIES} from '../../../domain/facility/facility';
import type {FacilityDocument} from '../../../domain/store/collection';
import type {Query} from '../../../domain/store/query';
import type {Dependencies} from '../dependencies';
import {logFailure} from '../logFailure';
import {ChangeSet} from '../store/changeSet';
import {type AuditSource, type FacilityOperation, runOperation} from '../store/operation';
import {readPages} from '../store/reads';

const PAGE_SIZE = 500;
const CONCURRENT_ITEM_COUNT = 25;

export const JOB_SOURCE: AuditSource = {action: 'scheduledJob', actor: null};

/** Runs one operation per result of `query`. A failed item is logged and stops no other. */
export const processJobItems = async <T extends FacilityDocument>(
  dependencies: Dependencies,
  query: Query<T>,
  processItem: (operation: FacilityOperation, item: T) => Promise<void>,
): Promise<void> => {
  for await (const page of readPages(dependencies.firestore, query, PAGE_SIZE)) {
    const facilityCache = new ChangeSet(dependencies.firestore);
    const runItem = async (item: T): Promise<void> => {
      const facility = await facilityCache.get(FACILITIES, item.facilityId);
      if (facility) {
        await runOperation(dependencies, JOB_SOURCE, operation =>
          processItem({...operation, facility}, item),
        );
      }
    };
    await pMap(
      page,
      item =>
        runItem(item).catch(error =>
          logFailure(`${JOB_SOURCE.action} ${query.collection.path}/${item.id}`, error),
        ),
      {concurrency: CONCURRENT_ITEM_COUNT},
    );
  }
};
