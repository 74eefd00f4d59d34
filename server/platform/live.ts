import type { Server as HttpServer } from 'node:http';
import {
  LIVE_PATH,
  type LiveEvents,
  type SaveProgress,
} from '@rotaloom/core/contract/live';
import type { Topic } from '@rotaloom/core/contract/topics';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { authenticateMember, type MemberIdentity } from './authentication';
import { createListenerPool } from './database/listenerPool';
import { ApiError } from './errors';
import type { Services } from './services';

const MAX_CLIENT_MESSAGE_BYTES = 4096;

export interface LiveAudience {
  memberIds: string[];
  /** Everyone who has one of these locations. */
  locationIds: string[];
}

export interface LiveServer {
  attachToHttpServer(httpServer: HttpServer): void;
  /** To every Admin, and to the Managers of `locationIds` or else to every Manager. */
  publishToManagers(
    orgId: string,
    topics: Topic[],
    locationIds?: string[],
  ): void;
  publishToAudience(audience: LiveAudience, topics: Topic[]): void;
  publishImportProgress(memberId: string, progress: SaveProgress): void;
  /** Rooms are fixed at connection, so call this after removal and after a change of role, address or locations. */
  disconnectMembers(memberIds: string[]): void;
  disconnectOrganisation(orgId: string): void;
  disconnectSessions(sessionIds: string[]): void;
  /** Drops this process's sockets so that their apps reconnect to another. */
  dropConnections(): void;
  close(): Promise<void>;
}

type RoomCommand = { rooms: string[] } & (
  | { type: 'changed'; topics: Topic[] }
  | { type: 'importProgress'; progress: SaveProgress }
  | { type: 'disconnect' }
);

interface RelayEvents {
  commands(commands: RoomCommand[]): void;
}

function getRoom(
  kind:
    'session' | 'organisation' | 'admins' | 'managers' | 'member' | 'location',
  id: string,
): string {
  return `${kind}:${id}`;
}

function listRooms({
  sessionId,
  organisation,
  actor,
}: MemberIdentity): string[] {
  const roomsByRole = {
    admin: [getRoom('admins', organisation.id)],
    manager: [organisation.id, ...actor.locationIds].map((id) =>
      getRoom('managers', id),
    ),
    worker: [],
  };
  return [
    getRoom('session', sessionId),
    getRoom('organisation', organisation.id),
    getRoom('member', actor.id),
    ...actor.locationIds.map((locationId) => getRoom('location', locationId)),
    ...roomsByRole[actor.role],
  ];
}

export function createLiveServer({
  db,
  pool,
  clock,
  logger,
}: Pick<Services, 'db' | 'pool' | 'clock' | 'logger'>): LiveServer {
  // Events and sign-outs are missed while the listener is down, so apps must then reconnect and refetch.
  const listenerPool = createListenerPool(pool, resetLocalSockets);
  const io = new Server<Record<string, never>, LiveEvents, RelayEvents>({
    path: LIVE_PATH,
    // HTTP polling would need sticky sessions behind a load balancer.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(listenerPool, {
      errorHandler: (error) =>
        logger.warn(`Live event was not relayed: ${error.message}`),
    }),
  });

  io.use(async (socket, next) => {
    const { token, organisationId } = socket.handshake.auth;
    try {
      await socket.join(
        listRooms(
          await authenticateMember(
            db,
            clock.getNow(),
            String(token),
            organisationId,
          ),
        ),
      );
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : 'unavailable'));
    }
  });

  function resetLocalSockets(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  function applyCommand(command: RoomCommand): void {
    const sockets = io.local.to(command.rooms);
    if (command.type === 'changed') sockets.emit('changed', command.topics);
    else if (command.type === 'importProgress')
      sockets.emit('importProgress', command.progress);
    else sockets.disconnectSockets(true);
  }

  io.on('commands', (commands) => commands.forEach(applyCommand));

  // The adapter's own broadcast costs a NOTIFY each, and reaches local sockets only after it, in any order.
  const commandsToRelay: RoomCommand[] = [];
  function sendCommand(command: RoomCommand): void {
    // socket.io reads an empty list of rooms as "everyone".
    if (command.rooms.length === 0) return;
    applyCommand(command);
    if (commandsToRelay.length === 0)
      queueMicrotask(() =>
        io.serverSideEmit('commands', commandsToRelay.splice(0)),
      );
    commandsToRelay.push(command);
  }

  function publishTopics(rooms: string[], topics: Topic[]): void {
    if (topics.length > 0) sendCommand({ type: 'changed', rooms, topics });
  }

  function disconnectRooms(rooms: string[]): void {
    sendCommand({ type: 'disconnect', rooms });
  }

  return {
    attachToHttpServer: (httpServer) => io.attach(httpServer),
    publishToManagers: (orgId, topics, locationIds) =>
      publishTopics(
        [
          getRoom('admins', orgId),
          ...(locationIds ?? [orgId]).map((id) => getRoom('managers', id)),
        ],
        topics,
      ),
    publishToAudience: ({ memberIds, locationIds }, topics) =>
      publishTopics(
        [
          ...memberIds.map((id) => getRoom('member', id)),
          ...locationIds.map((id) => getRoom('location', id)),
        ],
        topics,
      ),
    publishImportProgress: (memberId, progress) =>
      sendCommand({
        type: 'importProgress',
        rooms: [getRoom('member', memberId)],
        progress,
      }),
    disconnectMembers: (memberIds) =>
      disconnectRooms(memberIds.map((id) => getRoom('member', id))),
    disconnectOrganisation: (orgId) =>
      disconnectRooms([getRoom('organisation', orgId)]),
    disconnectSessions: (sessionIds) =>
      disconnectRooms(sessionIds.map((id) => getRoom('session', id))),
    dropConnections: () => {
      io.engine.close();
    },
    close: async () => {
      await io.sockets.adapter.close();
      await listenerPool.waitUntilIdle();
      listenerPool.releaseListeners();
    },
  };
}
