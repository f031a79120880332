import { inChunks } from './chunks';

const AT_ONCE = 32;

/** Maps a few items at a time. After a failure it rejects only once no call is still running. */
export async function inBatches<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of inChunks(items, AT_ONCE)) {
    const running = chunk.map(item => work(item));
    await Promise.allSettled(running);
    results.push(...(await Promise.all(running)));
  }
  return results;
}
