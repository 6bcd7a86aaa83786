/** The `localStorage` key under which the dev entry saves its device. */
export const DEVICE_STATE_KEY = "unlatch-dev-device";
