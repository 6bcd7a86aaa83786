import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ScreenStackItem } from "react-native-screens";

import { StackContainer } from "./StackContainer";

async function renderStack(topScreenFields = {}) {
  const createScreen = (key, isFocused) => ({
    key,
    content: <Text>{key}</Text>,
    presentation: "push",
    isFocused,
    preventsDismissal: false,
    onDismiss: jest.fn(),
  });
  const topScreen = { ...createScreen("Lesson", true), ...topScreenFields };
  await renderAsync(<StackContainer screens={[createScreen("Home", false), topScreen]} />);
  return { topScreen, topItem: screen.UNSAFE_getAllByType(ScreenStackItem).at(-1) };
}

test("only the focused screen is accessible", async () => {
  await renderStack();
  expect(screen.getByText("Lesson")).toBeOnTheScreen();
  expect(screen.queryByText("Home")).toBeNull();
});

test.each([
  ["dismissed", false],
  ["nativeDismissCancelled", true],
])("the %s event calls onDismiss", async (eventName, preventsDismissal) => {
  const { topScreen, topItem } = await renderStack({ preventsDismissal });
  fireEvent(topItem, eventName, { nativeEvent: { dismissCount: 1 } });
  expect(topItem.props.preventNativeDismiss).toBe(preventsDismissal);
  expect(topScreen.onDismiss).toHaveBeenCalledWith(1);
});

test("a modal slides up and cannot be swiped back", async () => {
  const { topItem } = await renderStack({ presentation: "modal" });
  expect(topItem.props).toMatchObject({
    stackAnimation: "slide_from_bottom",
    gestureEnabled: false,
  });
});
