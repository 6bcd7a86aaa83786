import { addEventListener, configure, fetch } from "@react-native-community/netinfo";

import { createNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

test("NetInfo's reachability request is turned off", () => {
  createNetwork();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test("an unknown connection is not online", async () => {
  fetch.mockResolvedValueOnce({ isConnected: null });
  expect(await createNetwork().isOnline()).toBe(false);
});

test("the listener receives only changes of connectivity", () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const emitState = addEventListener.mock.lastCall[0];
  [true, true, false, false, true].forEach((isConnected) => emitState({ isConnected }));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
