import axios from 'axios';
import { ApiFailure } from './failure';

export interface Call {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  token?: string;
}

export interface Answer {
  status: number;
  body: unknown;
  retryAfterSeconds?: number;
}

/** Resolves with whatever answered, and rejects only when nothing did. */
export type Transport = (call: Call) => Promise<Answer>;

const TIMEOUT_MS = 15_000;

export function httpTransport(address: string): Transport {
  const http = axios.create({ baseURL: address, timeout: TIMEOUT_MS, validateStatus: null });
  return async ({ method, path, query, body, token }) => {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const reply = await http.request({ method, url: path, params: query, data: body, headers }).catch(() => {
      // The original error holds the token and the body, and would carry them into a log.
      throw new ApiFailure('unreachable');
    });
    return {
      status: reply.status,
      body: reply.data,
      retryAfterSeconds: Number(reply.headers['retry-after']),
    };
  };
}
