import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { QueryKey } from '@tanstack/react-query';

import { signedOut } from './session';

/**
 * The first element of a query key selects its partition, and each partition is one storage row.
 * A query with any other first element is not stored.
 */
export const CACHE_PARTITIONS = ['catalog', 'plans', 'esims', 'account'] as const;

export type CachePartition = (typeof CACHE_PARTITIONS)[number];

export const PRIVATE_PARTITIONS: readonly CachePartition[] = ['esims', 'account'];

/** Android cannot read a row over about 2 MB; this leaves room for escaping and UTF-8. */
export const MAX_PARTITION_LENGTH = 800_000;

export interface CacheEntry {
  queryHash: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  jsonLength: number;
}

export interface CacheState {
  /** Most recently stored first. */
  entries: CacheEntry[];
}

export const queryCached = createAction<CacheEntry>('offlineCache/queryCached');

function insertEntry(entries: CacheEntry[], newEntry: CacheEntry): CacheEntry[] {
  // An unreadable row would stop every later start, so the earlier copy of the query stays.
  if (newEntry.jsonLength > MAX_PARTITION_LENGTH) return entries;

  const keptEntries = [newEntry];
  let totalLength = newEntry.jsonLength;
  for (const entry of entries) {
    if (entry.queryHash === newEntry.queryHash) continue;
    totalLength += entry.jsonLength;
    if (totalLength > MAX_PARTITION_LENGTH) break;
    keptEntries.push(entry);
  }
  return keptEntries;
}

export function createCacheReducer(partition: CachePartition): Reducer<CacheState> {
  const initialState: CacheState = { entries: [] };
  return (state = initialState, action) => {
    if (queryCached.match(action) && action.payload.queryKey[0] === partition) {
      return { entries: insertEntry(state.entries, action.payload) };
    }
    return signedOut.match(action) && PRIVATE_PARTITIONS.includes(partition) ? initialState : state;
  };
}
