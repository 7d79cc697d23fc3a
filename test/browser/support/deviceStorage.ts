/** Lists the keys in the page's device storage, which the browser entry keeps in IndexedDB. */
export const listStorageKeys = page =>
  page.evaluate(async () => {
    const awaitRequest = request =>
      new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open(sessionStorage.getItem('dev/storageName')));
    return awaitRequest(database.transaction('items').objectStore('items').getAllKeys());
  });

export const rejectStorageWrites = page =>
  page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The device storage is full', 'QuotaExceededError');
    };
  });
