import { createLiveConnection } from "../../sync/liveConnection";

let sockets;
let syncEngine;
let liveConnection;

function openLiveSocket() {
  sockets.push({ close: jest.fn() });
  return sockets.at(-1);
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  syncEngine = { syncToCursor: jest.fn(), requestSync: jest.fn() };
  liveConnection = createLiveConnection({ apiClient: { openLiveSocket }, syncEngine });
  liveConnection.connect();
});

afterEach(() => {
  liveConnection.stop();
  jest.useRealTimers();
});

test("a message syncs up to its cursor", () => {
  sockets[0].onmessage({ data: '{"lastSyncAt":"cursor"}' });

  expect(syncEngine.syncToCursor).toHaveBeenCalledWith("cursor");
});

test("a closed connection is opened again within a second", () => {
  sockets[0].onclose({ code: 1006 });

  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test("a connection without a heartbeat for a minute is replaced", () => {
  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("a disconnect cancels the reconnection", () => {
  sockets[0].onclose({ code: 1006 });

  liveConnection.disconnect();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
