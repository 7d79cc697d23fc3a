import {createMemoryStorage} from '../../../test/support/memoryStorage';
import {OfflineCopyStore} from './offlineCopyStore';

const buildResult = targetKey => ({targetKey, documents: [{id: 'dose'}], currentAt: new Date(0)});

test('a corrupt chunk drops only its own result', async () => {
  const storage = createMemoryStorage();
  await new OfflineCopyStore(storage).save([buildResult('morning'), buildResult('evening')]);
  const chunkKey = [...storage.values.keys()].find(key => key.includes('morning'));
  storage.values.set(chunkKey, '{"json":[');

  expect(await new OfflineCopyStore(storage).load()).toEqual([buildResult('evening')]);
});
