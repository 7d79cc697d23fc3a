import {prefetch} from './prefetch';

test('loads no further ahead than its concurrency', async () => {
  const load = jest.fn(async item => item);
  await prefetch([1, 2, 3, 4, 5], 2, load).next();
  expect(load.mock.calls).toEqual([[1], [2], [3]]);
});

test('yields the results before a failed load, and then throws', async () => {
  const results = prefetch([1, 2], 2, item =>
    item === 2 ? Promise.reject(new Error('Read failed')) : Promise.resolve(item),
  );
  await expect(results.next()).resolves.toMatchObject({value: 1});
  await expect(results.next()).rejects.toThrow('Read failed');
});
