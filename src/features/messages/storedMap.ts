import {attempt, omit} from 'es-toolkit';
import type {z} from 'zod';

import type {DeviceStorage} from '../../shared/ports/deviceStorage';
import {createObservable} from '../../shared/state/observable';
import {listStorageKeys} from '../session/sessionCache';

/** Values by id, one storage key each. A change shows in `values` at once, before it is stored. */
export class StoredMap<Value> {
  readonly values = createObservable<Record<string, Value>>({});

  constructor(
    private readonly storage: DeviceStorage,
    private readonly keyPrefix: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** A stored value that `schema` rejects is skipped, and stays in storage untouched. */
  async load(): Promise<void> {
    const texts = await this.storage.getMany(await listStorageKeys(this.storage, this.keyPrefix));
    const stored: Record<string, Value> = {};
    for (const [key, text] of Object.entries(texts)) {
      const [, value] = attempt(() => this.schema.parse(JSON.parse(text ?? '')));
      if (value !== null) {
        stored[key.slice(this.keyPrefix.length)] = value;
      }
    }
    this.values.set({...stored, ...this.values.get()});
  }

  get(id: string): Value | undefined {
    return this.values.get()[id];
  }

  set(id: string, value: Value): Promise<void> {
    this.values.set({...this.values.get(), [id]: value});
    return this.storage.setItem(this.keyPrefix + id, JSON.stringify(value));
  }

  remove(id: string): Promise<void> {
    this.values.set(omit(this.values.get(), [id]));
    return this.storage.removeMany([this.keyPrefix + id]);
  }

  /** Also removes the stored values that `schema` rejects. */
  async clear(): Promise<void> {
    this.values.set({});
    await this.storage.removeMany(await listStorageKeys(this.storage, this.keyPrefix));
  }
}
