import type { Bounds } from '@/lib/geo/types';

export interface PackRequest {
  /** Identifies the pack in `listPacks` and `deletePack`. */
  name: string;
  styleUrl: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface PackProgress {
  /** From 0 to 1. */
  fraction: number;
  bytes: number;
  tileCount: number;
  isComplete: boolean;
}

export interface StoredPack {
  name: string;
  tileCount: number;
}

/** The map library's database of downloaded tiles. */
export interface OfflinePacks {
  getFreeBytes(): Promise<number>;
  /** Resolves when the download has started. A download that fails stops reporting progress. */
  createPack(request: PackRequest, onProgress: (progress: PackProgress) => void): Promise<void>;
  listPacks(): Promise<StoredPack[]>;
  /** Stops and removes every pack called `name`, and drops the tiles that no other pack holds. */
  deletePack(name: string): Promise<void>;
}
