import {
  LIVE_PATH,
  type LiveCredentials,
  type LiveEvents,
} from '@rotaloom/core/contract/live';
import { io, type Socket } from 'socket.io-client';

export interface LiveHandlers {
  onChange: LiveEvents['changed'];
  onImportProgress: LiveEvents['importProgress'];
  /** Events sent while disconnected are lost, so the subscriber refetches here. */
  onConnect: () => void;
  /** The server closed or rejected the connection: the session or membership may have ended. */
  onReject: () => void;
}

export interface LiveClient {
  /** Returns a function that closes the connection. */
  subscribe(credentials: LiveCredentials, handlers: LiveHandlers): () => void;
}

const REJECTED_RETRY_DELAY_MS = 2000;

export function createLiveClient(serverUrl: string): LiveClient {
  return {
    subscribe(
      credentials,
      { onChange, onImportProgress, onConnect, onReject },
    ) {
      const socket: Socket<LiveEvents> = io(serverUrl, {
        path: LIVE_PATH,
        transports: ['websocket'],
        auth: credentials,
        forceNew: true,
      });
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      // socket.io reconnects by itself after a network fault, but not after the server ends it.
      function handleDisconnect(): void {
        if (socket.active) return;
        onReject();
        retryTimer = setTimeout(
          () => socket.connect(),
          REJECTED_RETRY_DELAY_MS,
        );
      }

      socket.on('changed', onChange);
      socket.on('importProgress', onImportProgress);
      socket.on('connect', onConnect);
      socket.on('disconnect', handleDisconnect);
      socket.on('connect_error', handleDisconnect);
      return () => {
        clearTimeout(retryTimer);
        socket.off().disconnect();
      };
    },
  };
}
