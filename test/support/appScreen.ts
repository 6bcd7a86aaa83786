import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { ScreenStackItem } from "react-native-screens";

import { SECOND_MS } from "@/domain/time";

import { device } from "./appDevice";

const SHEET_ANIMATION_MS = 100;
const TAP_SPACING = 100;

let tapCount = 0;

/** Runs `callback`, then the promises and renders that it causes. */
export async function runAndSettle(callback) {
  await act(async () => {
    await callback();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function advanceTime(durationMs) {
  return runAndSettle(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances by `durationMs`, and runs only the timers of its last second. */
export async function skipTime(durationMs) {
  await runAndSettle(() => device.services.clock.advance(durationMs - SECOND_MS));
  await advanceTime(SECOND_MS);
}

export function enterForeground() {
  return runAndSettle(device.services.application.enterForeground);
}

/** Returns queries scoped to the topmost sheet, or to the screen if none is open. */
function getTopLayer() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return sheet ? within(sheet) : screen;
}

export function getButton(name) {
  return getTopLayer().getByRole("button", { name });
}

export function queryButton(name) {
  return getTopLayer().queryByRole("button", { name });
}

export function getRadio(name) {
  return getTopLayer().getByRole("radio", { name });
}

export function getHeading(name) {
  return screen.getByRole("heading", { name });
}

export function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}

export function getSheetBackdrop() {
  return screen.getByTestId("sheetBackdrop", { includeHiddenElements: true });
}

export function getAnnouncements() {
  return device.state.screenReader.announcements;
}

/** Each event is at a new point, so that two separate taps never count as a double tap. */
function createPressEvent() {
  tapCount += 1;
  return { timeStamp: Date.now(), nativeEvent: { pageX: tapCount * TAP_SPACING, pageY: 0 } };
}

export function tapElement(element, event = createPressEvent()) {
  expect(element).toBeEnabled();
  return runAndSettle(() => fireEvent.press(element, event));
}

export function tapButton(name) {
  return tapElement(getButton(name));
}

export function tapRadio(name) {
  return tapElement(getRadio(name));
}

export function tapTab(name) {
  return tapButton(new RegExp(`^${name}, tab`));
}

/** Taps a button twice, before the screen can respond to the first tap. */
export function doubleTapButton(name) {
  const button = getButton(name);
  const event = createPressEvent();
  return runAndSettle(() => {
    fireEvent.press(button, event);
    fireEvent.press(button, event);
  });
}

/** Taps twice at one point. The second tap hits the element that has replaced the button. */
export async function doubleTapThrough(name, getSecondElement) {
  const event = createPressEvent();
  await tapElement(getButton(name), event);
  await tapElement(getSecondElement(), event);
}

export function typeText(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function moveCursor(label, offset) {
  const nativeEvent = { selection: { start: offset, end: offset } };
  return runAndSettle(() =>
    fireEvent(screen.getByLabelText(label), "selectionChange", { nativeEvent }),
  );
}

export function setSwitch(name, isOn) {
  return runAndSettle(() => fireEvent(screen.getByRole("switch", { name }), "valueChange", isOn));
}

/** Sends the event that the native stack reports for a swipe from the screen's edge. */
export function swipeBack() {
  const topItem = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  const eventName = topItem.props.preventNativeDismiss ? "nativeDismissCancelled" : "dismissed";
  return runAndSettle(() => fireEvent(topItem, eventName, { nativeEvent: { dismissCount: 1 } }));
}

export function finishSheetAnimation() {
  return advanceTime(SHEET_ANIMATION_MS);
}

export async function swipeSheetDown(translationY, velocityY = 0) {
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId("sheetSwipe"), [{ translationY, velocityY }]),
  );
  await finishSheetAnimation();
}
