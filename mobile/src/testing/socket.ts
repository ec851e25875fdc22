import { act } from '@testing-library/react-native';

/** Stands in for the global WebSocket. It stays unopened until a test calls `accept`. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  sentFrames: unknown[] = [];
  isClosed = false;
  readonly url: string;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text: string): void {
    this.sentFrames.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }

  accept(): void {
    this.onopen?.();
    this.receive({ type: 'ready' });
  }

  receive(frame: object): void {
    act(() => this.onmessage?.({ data: JSON.stringify(frame) }));
  }

  drop(code = 1006): void {
    act(() => this.onclose?.({ code }));
  }
}

export function installFakeWebSocket(): void {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}

export function getLatestSocket(): FakeWebSocket {
  const socket = FakeWebSocket.instances.at(-1);
  if (!socket) throw new Error('No WebSocket has been opened.');
  return socket;
}
