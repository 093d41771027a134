/** Small enough that processing one batch does not block the UI. */
export const BATCH_SIZE = 500;

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Processes `items` one batch at a time, and concatenates the results. */
export async function mapBatches<Item, Value>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<Value[]>,
  onProgress?: ProgressListener,
): Promise<Value[]> {
  const values: Value[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    values.push(...(await processBatch(batch)));
    onProgress?.((startIndex + batch.length) / items.length);
  }
  return values;
}
