import { z } from 'zod';

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const READY_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 20 seconds.
const SILENCE_TIMEOUT_MS = 45_000;
const CLOSE_CODE_UNAUTHENTICATED = 4401;

const frameSchema = z.object({ type: z.string(), response_id: z.string().optional() });

export type SocketEvent = z.infer<typeof frameSchema>;

interface ConnectionOptions {
  url: string;
  token: string;
  /** Events from before this call were not delivered. */
  onReady: () => void;
  onEvent: (event: SocketEvent) => void;
  onDisconnect: () => void;
  onTokenRejected: () => void;
}

function parseFrame(text: string): SocketEvent | undefined {
  try {
    return frameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The jitter keeps the clients of a restarted server from all returning at once. */
function calculateReconnectDelay(failureCount: number): number {
  const maxDelay = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Keeps an authenticated WebSocket open, until the returned function is called. */
export function openConnection(options: ConnectionOptions): () => void {
  let socket: WebSocket | undefined;
  // While a socket exists this is its timeout, and otherwise the delay before the next one.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  }

  function connect(): void {
    socket = new WebSocket(options.url);
    socket.onopen = () => {
      socket?.send(JSON.stringify({ type: 'authenticate', token: options.token }));
    };
    socket.onmessage = ({ data }) => handleFrame(parseFrame(data));
    socket.onclose = ({ code }) => {
      reconnectLater();
      if (code === CLOSE_CODE_UNAUTHENTICATED) options.onTokenRejected();
    };
    restartTimer(reconnectLater, READY_TIMEOUT_MS);
  }

  function handleFrame(frame: SocketEvent | undefined): void {
    restartTimer(reconnectLater, SILENCE_TIMEOUT_MS);
    if (frame?.type === 'ready') {
      options.onReady();
      return;
    }
    // Not on `ready`: a server that fails right after it must still be retried with backoff.
    failureCount = 0;
    if (frame && frame.type !== 'heartbeat') options.onEvent(frame);
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (!socket) return;
    // A dead link can take minutes to report its close, which must not affect the next socket.
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    options.onDisconnect();
  }

  function reconnectLater(): void {
    disconnect();
    restartTimer(connect, calculateReconnectDelay(failureCount));
    failureCount += 1;
  }

  connect();
  return disconnect;
}
