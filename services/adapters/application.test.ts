import { AppState } from "react-native";

import { createApplication } from "./application";

function subscribeToForeground() {
  const listener = jest.fn();
  const remove = jest.fn();
  const screenTimeModule = { addListener: jest.fn(() => ({ remove })) };
  const addEventListener = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove });
  const unsubscribe = createApplication(screenTimeModule).subscribeToForeground(listener);
  return {
    listener,
    remove,
    unsubscribe,
    changeAppState: addEventListener.mock.lastCall[1],
    tapNotification: screenTimeModule.addListener.mock.lastCall[1],
  };
}

test("only the active state counts as foreground", () => {
  const { listener, changeAppState } = subscribeToForeground();
  ["inactive", "background", "active"].forEach(changeAppState);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a tap on the shield's notification counts as foreground", () => {
  const { listener, tapNotification } = subscribeToForeground();
  tapNotification();
  expect(listener).toHaveBeenCalledTimes(1);
});

test("unsubscribing removes both subscriptions", () => {
  const { remove, unsubscribe } = subscribeToForeground();
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(2);
});
