/** A list renders each batch of rows in one task, so its batches are small and frequent. */
export const LIST_BATCH_PROPS = { maxToRenderPerBatch: 2, updateCellsBatchingPeriod: 16 };
