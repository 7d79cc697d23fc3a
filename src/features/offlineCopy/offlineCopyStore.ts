import {attempt, chunk} from 'es-toolkit';
import {shallowEqual} from 'react-redux';
import SuperJSON from 'superjson';

import type {StoredDocument} from '../../../domain/store/collection';
import type {DeviceStorage} from '../../shared/ports/deviceStorage';
import {listStorageKeys, SESSION_CACHE_PREFIX} from '../session/sessionCache';

const KEY_PREFIX = `${SESSION_CACHE_PREFIX}offline/v1/`;
const INDEX_KEY = `${KEY_PREFIX}index`;

/** Small chunks keep each value under Android's 2 MB row limit, and a dose change cheap to store. */
const DOCUMENTS_PER_CHUNK = 50;

export type OfflineResult = {targetKey: string; documents: StoredDocument[]; currentAt: Date};

type IndexEntry = Omit<OfflineResult, 'documents'> & {chunkKeys: string[]};

/** Keeps query results on the device, so that the round opens after a restart without a network. */
export class OfflineCopyStore {
  private savedChunks = new Map<string, StoredDocument[]>();

  constructor(private readonly storage: DeviceStorage) {}

  async load(): Promise<OfflineResult[]> {
    const values = await this.storage.getMany(await listStorageKeys(this.storage, KEY_PREFIX));
    const {[INDEX_KEY]: indexText, ...chunkTexts} = values;
    for (const [key, text] of Object.entries(chunkTexts)) {
      const [, documents] = attempt(() => SuperJSON.parse<StoredDocument[]>(text ?? ''));
      if (documents) {
        this.savedChunks.set(key, documents);
      } else {
        await this.storage.removeMany([key]);
      }
    }
    const index = indexText ? SuperJSON.parse<IndexEntry[]>(indexText) : [];
    // A partial round would read as a complete one, so a result with a missing chunk is dropped.
    return index
      .filter(({chunkKeys}) => chunkKeys.every(key => this.savedChunks.has(key)))
      .map(({chunkKeys, ...result}) => ({
        ...result,
        documents: chunkKeys.flatMap(key => this.savedChunks.get(key) ?? []),
      }));
  }

  /** Replaces the stored copy with `results`, writing only the chunks that changed. */
  async save(results: OfflineResult[]): Promise<void> {
    const chunks = new Map<string, StoredDocument[]>();
    const index = results.map(({documents, ...result}): IndexEntry => {
      const chunkKeys = chunk(documents, DOCUMENTS_PER_CHUNK).map((chunkDocuments, chunkIndex) => {
        const key = `${KEY_PREFIX}${result.targetKey}/${chunkIndex}`;
        chunks.set(key, chunkDocuments);
        return key;
      });
      return {...result, chunkKeys};
    });

    const values = {[INDEX_KEY]: SuperJSON.stringify(index)} as Record<string, string>;
    for (const [key, documents] of chunks) {
      if (!shallowEqual(documents, this.savedChunks.get(key))) {
        values[key] = SuperJSON.stringify(documents);
      }
    }
    await this.storage.setMany(values);

    const obsoleteKeys = [...this.savedChunks.keys()].filter(key => !chunks.has(key));
    this.savedChunks = chunks;
    await this.storage.removeMany(obsoleteKeys);
  }
}
