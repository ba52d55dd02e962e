import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import { serverFrameSchema } from '@hcs/core/sync/protocol';
import type { AuthFrame, ServerFrame } from '@hcs/core/sync/protocol';

export interface LiveListener {
  onFrame: (frame: ServerFrame) => void;
  /** Called once, unless it was the app that closed the socket. */
  onLost: () => void;
}

/** Returns the function that closes it. */
export type OpenLive = (householdId: string, token: string, listener: LiveListener) => () => void;

const LONGEST_SILENCE_MS = 2 * SYNC_LIMITS.heartbeatSeconds * 1000;

function frameIn(data: unknown): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

export function liveSockets(address: string, Socket: typeof WebSocket = WebSocket): OpenLive {
  return (householdId, token, { onFrame, onLost }) => {
    const socket = new Socket(`${address.replace(/^http/, 'ws')}/households/${householdId}/live`);
    let silence: ReturnType<typeof setTimeout> | undefined;

    const close = (): void => {
      clearTimeout(silence);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.onerror = () => undefined;
      socket.close();
    };
    const lose = (): void => {
      close();
      onLost();
    };
    // A socket on a network that has gone away does not close by itself.
    const expectFrame = (): void => {
      clearTimeout(silence);
      silence = setTimeout(lose, LONGEST_SILENCE_MS);
    };

    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token } satisfies AuthFrame));
    socket.onclose = socket.onerror = lose;
    socket.onmessage = ({ data }) => {
      const frame = frameIn(data);
      if (!frame) return lose();
      expectFrame();
      onFrame(frame);
    };
    expectFrame();
    return close;
  };
}
