import type { Topic } from './topics';

/** The socket.io path. Only the WebSocket transport is served. */
export const LIVE_PATH = '/live';

/** Sent as socket.io's `auth` option. */
export interface LiveCredentials {
  token: string;
  organisationId: string;
}

export interface SaveProgress {
  savedCount: number;
  totalCount: number;
}

/** Events carry no records, so the app refetches and permissions are checked in one place. */
export interface LiveEvents {
  changed: (topics: Topic[]) => void;
  /** Sent only to the member whose import is being saved. */
  importProgress: (progress: SaveProgress) => void;
}
