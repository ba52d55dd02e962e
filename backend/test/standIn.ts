import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import { ApiError } from '../src/apiError';
import type { ServerLimits } from '../src/config/limits';
import { startServer } from '../src/server';
import type { ServerOptions } from '../src/server';

/**
 * - `serverError`: every call gets a 503.
 * - `unreachable`: the connection is cut before the server sees the call.
 * - `replyLost`: the server does the work, and the connection is cut before the reply.
 * - `hang`: no reply ever comes.
 * - `captivePortal`: every call gets 200 and a web page.
 */
export type Failure = 'serverError' | 'unreachable' | 'replyLost' | 'hang' | 'captivePortal';

export interface StandIn {
  url: string;
  /** Stops the server's clock at this moment. `null` returns it to the real time. */
  setClock: (moment: Date | string | number | null) => void;
  /** Holds every API call this long before the server sees it. */
  setDelay: (milliseconds: number) => void;
  /** Applies to API calls, not to the web app's files. Live sockets are cut and refused while it is set. */
  setFailure: (failure: Failure | null) => void;
  /** `false` cuts and refuses live sockets only, so that clients must poll. */
  setLive: (allowed: boolean) => void;
  close: () => Promise<void>;
}

const NO_RATE_LIMITS: Partial<ServerLimits> = {
  requestsPerMinute: Infinity,
  registrationsPerHour: Infinity,
  wrongCodesPerMember: Infinity,
  wrongCodesPerAddress: Infinity,
};

const API_PATH = /^\/(members|households|sync|assignments|health)\b/;

function failCall(failure: Failure, response: ServerResponse, serve: () => void): void {
  response.setHeader('Access-Control-Allow-Origin', '*');
  if (failure === 'unreachable') response.destroy();
  if (failure === 'captivePortal') {
    response.setHeader('Content-Type', 'text/html').end('<!doctype html><h1>Sign in to use this Wi-Fi</h1>');
  }
  if (failure === 'serverError') {
    const error = new ApiError('unavailable');
    response
      .writeHead(error.status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(error.toReply()));
  }
  if (failure === 'replyLost') {
    response.end = () => response.destroy();
    serve();
  }
}

/** The real server on an in-memory database and a free loopback port, behind a network that tests control. */
export async function startStandIn(options: Partial<Omit<ServerOptions, 'clock'>> = {}): Promise<StandIn> {
  let stoppedAt: Date | null = null;
  let delay = 0;
  let failure: Failure | null = null;
  let live = true;
  const sockets = new Set<Duplex>();
  const delayed = new Set<NodeJS.Timeout>();

  const { url, http, close } = await startServer({
    port: 0,
    database: { file: ':memory:' },
    ...options,
    limits: { ...NO_RATE_LIMITS, ...options.limits },
    clock: () => stoppedAt ?? new Date(),
  });

  const [app] = http.listeners('request') as [RequestListener];
  http.removeAllListeners('request').on('request', (request, response) => {
    const serve = (): void => app(request, response);
    if (!API_PATH.test(request.url ?? '') || request.method === 'OPTIONS') return serve();
    const failing = failure;
    const pass = (): void => (failing ? failCall(failing, response, serve) : serve());
    if (delay === 0) return pass();
    const timer = setTimeout(() => {
      delayed.delete(timer);
      pass();
    }, delay);
    delayed.add(timer);
  });

  function cutSocketsIfDown(): void {
    if (failure || !live) for (const socket of sockets) socket.destroy();
  }
  http.prependListener('upgrade', (_: IncomingMessage, socket: Duplex) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    cutSocketsIfDown();
  });

  return {
    url,
    setClock(moment) {
      stoppedAt = moment === null ? null : new Date(moment);
    },
    setDelay(milliseconds) {
      delay = milliseconds;
    },
    setFailure(next) {
      failure = next;
      cutSocketsIfDown();
    },
    setLive(allowed) {
      live = allowed;
      cutSocketsIfDown();
    },
    close() {
      for (const timer of delayed) clearTimeout(timer);
      const closing = close();
      http.closeAllConnections();
      return closing;
    },
  };
}
