import { FakeWebSocket, getLatestSocket } from '@/testing/socket';

import { openConnection } from './connection';

function connect() {
  const handlers = {
    onReady: jest.fn(),
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
    onTokenRejected: jest.fn(),
  };
  const close = openConnection({ url: 'ws://api.test/ws', token: 'secret', ...handlers });
  return { ...handlers, close };
}

function dropAndMeasureReconnectDelay(): number {
  const droppedAt = Date.now();
  getLatestSocket().drop();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

it('sends the token in the first frame and not in the URL', () => {
  connect();

  getLatestSocket().accept();

  expect(getLatestSocket().url).toBe('ws://api.test/ws');
  expect(getLatestSocket().sentFrames).toEqual([{ type: 'authenticate', token: 'secret' }]);
});

it('reports events, but not heartbeats or malformed frames', () => {
  const { onEvent } = connect();
  getLatestSocket().accept();

  getLatestSocket().receive({ type: 'heartbeat' });
  getLatestSocket().receive([]);
  getLatestSocket().receive({ type: 'request:changed' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'request:changed' }]]);
});

it('doubles the reconnect delay up to 30 seconds', () => {
  connect();

  const delays = Array.from({ length: 7 }, dropAndMeasureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('jitter shortens the delay by up to half', () => {
  jest.mocked(Math.random).mockReturnValue(0);
  connect();

  expect(dropAndMeasureReconnectDelay()).toBe(500);
});

it('a heartbeat resets the delay', () => {
  connect();
  dropAndMeasureReconnectDelay();
  getLatestSocket().accept();

  getLatestSocket().receive({ type: 'heartbeat' });

  expect(dropAndMeasureReconnectDelay()).toBe(1000);
});

it('replaces a socket that is silent for 45 seconds', () => {
  const { onDisconnect } = connect();
  getLatestSocket().accept();

  jest.advanceTimersByTime(46_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
  expect(FakeWebSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('replaces a socket that is not ready within 15 seconds', () => {
  connect();

  jest.advanceTimersByTime(16_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('reports a rejected token', () => {
  const { onTokenRejected } = connect();

  getLatestSocket().drop(4401);

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

it('does not reconnect after it is closed', () => {
  const { close } = connect();
  getLatestSocket().drop();

  close();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
