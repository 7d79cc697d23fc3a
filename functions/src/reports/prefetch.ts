import {noop} from 'es-toolkit';

/** Yields `load(item)` for each item in order, with up to `concurrency` loads running ahead. */
export async function* prefetch<Item, Result>(
  items: Item[],
  concurrency: number,
  load: (item: Item) => Promise<Result>,
): AsyncGenerator<Result> {
  const pending: Promise<Result>[] = [];
  for (const item of items) {
    const loading = load(item);
    // A failure is thrown when its turn comes, and must not count as unhandled before that.
    loading.catch(noop);
    pending.push(loading);
    if (pending.length > concurrency) {
      yield* pending.splice(0, 1);
    }
  }
  yield* pending;
}
