export const SYNC_FILE_EXTENSION = '.vialnote';

/** The largest sync file holds one lab original. */
export const MAX_SYNC_FILE_BYTES = 50_000_000;
