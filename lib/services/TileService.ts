/** HTTP access to the tile providers. A call rejects on a network error or an error status. */
export interface TileService {
  /** Fetches a TileJSON or style document. */
  fetchJson(url: string, signal: AbortSignal): Promise<unknown>;
  /** Downloads one tile and discards it. */
  probeTile(url: string, signal: AbortSignal): Promise<void>;
}
