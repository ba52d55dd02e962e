import type { IncomingMessage, Server } from 'node:http';
import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import { authFrameSchema } from '@hcs/core/sync/protocol';
import { WebSocketServer } from 'ws';
import type { RawData, WebSocket } from 'ws';
import { ApiError, parseInput } from '../apiError';
import type { Context } from '../context';
import { toApiError } from '../middleware/errors';
import { readOwnHead } from '../services/feed';
import { identify } from '../services/members';
import { Channel, closeWith } from './channel';

const LIVE_PATH = /^\/households\/([^/?]+)\/live(\?|$)/;
const GOING_AWAY = 1001;

function refuseUpgrade(stream: Duplex, error: ApiError): void {
  const body = JSON.stringify(error.toReply());
  const head = [
    `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.on('error', () => stream.destroy());
  stream.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => stream.destroy());
}

function tokenIn(frame: RawData): string {
  try {
    return parseInput(authFrameSchema, JSON.parse(frame.toString())).token;
  } catch {
    throw new ApiError('invalidRequest');
  }
}

/** Serves `/households/:id/live`. Returns the function that closes every socket. */
export function acceptSockets(http: Server, context: Context): () => void {
  const { database, limits, log } = context;
  const server = new WebSocketServer({ noServer: true, maxPayload: SYNC_LIMITS.clientFrameBytes });
  const channels = new Map<string, Channel>();
  const silent = new WeakSet<WebSocket>();

  async function subscribe(socket: WebSocket, householdId: string, frame: RawData): Promise<void> {
    const caller = await identify(context, tokenIn(frame));
    const head = await readOwnHead(database, caller, householdId);
    if (socket.readyState !== socket.OPEN) return;

    const channel = channels.get(head.id) ?? new Channel(context, head.id, head.seq);
    channels.set(head.id, channel);
    channel.add(socket, caller.id);
    socket.once('close', () => {
      channel.listeners.delete(socket);
      if (channel.listeners.size === 0 && channels.get(head.id) === channel) channels.delete(head.id);
    });
  }

  function welcome(socket: WebSocket, householdId: string): void {
    const deadline = setTimeout(() => closeWith(socket, 'timeout'), limits.socketAuthMs);
    socket.once('close', () => clearTimeout(deadline));
    socket.on('error', (fault) => log.debug({ fault }, 'A socket broke the protocol'));
    socket.on('pong', () => silent.delete(socket));
    socket.once('message', (frame) => {
      clearTimeout(deadline);
      socket.once('message', () => closeWith(socket, 'invalidRequest'));
      subscribe(socket, householdId, frame).catch((error: Error) =>
        closeWith(socket, toApiError(error, log).code),
      );
    });
  }

  http.on('upgrade', (request: IncomingMessage, stream: Duplex, firstBytes: Buffer) => {
    const householdId = LIVE_PATH.exec(request.url ?? '')?.[1];
    if (!householdId) return refuseUpgrade(stream, new ApiError('notFound'));
    if (server.clients.size >= limits.sockets) return refuseUpgrade(stream, new ApiError('tooManyRequests'));
    server.handleUpgrade(request, stream, firstBytes, (socket) => welcome(socket, householdId));
  });

  database.watch((householdId) => {
    const changed = householdId === null ? channels.values() : [channels.get(householdId)];
    for (const channel of changed) void channel?.catchUp();
  });

  const heartbeat = setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
    for (const channel of channels.values()) channel.beat();
  }, limits.heartbeatMs);

  return () => {
    clearInterval(heartbeat);
    server.close();
    for (const socket of server.clients) {
      socket.close(GOING_AWAY);
      // The close frame is on its way. A phone that is asleep would never answer it.
      socket.terminate();
    }
  };
}
