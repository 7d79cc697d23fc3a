import {randomBytes} from 'node:crypto';

import {MAX_FILE_BYTES} from '../../domain/media/mediaFile';
import {createKey} from './mediaRecords';

const MIME = 'application/pdf';

const fetchBytes = async url => Buffer.from(await (await fetch(url)).arrayBuffer());

/**
 * Declares the tests that every MediaStore must pass. `setUp` resolves to
 * `{store, facilityId, residentId}`, where `store` acts as a nurse of that active resident.
 * `download` returns the bytes at a URL from `getUrl`.
 */
export const describeMediaStoreContract = (setUp, download = fetchBytes) =>
  describe('MediaStore contract', () => {
    let store;
    let scope;
    let key;

    const isStored = async bytes => bytes.equals(await download(await store.getUrl(key)));

    beforeAll(async () => {
      ({store, ...scope} = await setUp());
    });
    beforeEach(() => {
      key = createKey({...scope, kind: 'result'}, MIME);
    });
    afterEach(() => store.remove(key));

    test.each([1, 1000, MAX_FILE_BYTES])('returns a file of %d bytes unchanged', async size => {
      const bytes = randomBytes(size);
      await store.put(key, bytes, MIME);
      expect(await isStored(bytes)).toBe(true);
    });

    test('stores only the bytes of a view into a larger buffer', async () => {
      await store.put(key, Uint8Array.of(1, 2, 3, 4).subarray(1, 3), MIME);
      expect(await isStored(Buffer.of(2, 3))).toBe(true);
    });

    test('accepts a repeated put and keeps the first bytes', async () => {
      await store.put(key, Buffer.of(1), MIME);
      await store.put(key, Buffer.of(2), MIME);
      expect(await isStored(Buffer.of(1))).toBe(true);
    });

    test('rejects a file over 20 MB and stores none of it', async () => {
      await expect(store.put(key, new Uint8Array(MAX_FILE_BYTES + 1), MIME)).rejects.toThrow();
      await expect(store.getUrl(key)).rejects.toThrow();
    });

    test('rejects a malformed key', async () => {
      await expect(store.put(`../${key}`, Buffer.of(1), MIME)).rejects.toThrow();
    });

    test('has no URL for a removed file', async () => {
      await store.put(key, Buffer.of(1), MIME);
      await store.remove(key);
      await expect(store.getUrl(key)).rejects.toThrow();
    });

    test('accepts the removal of a missing file', async () => {
      await expect(store.remove(key)).resolves.toBeUndefined();
    });
  });
