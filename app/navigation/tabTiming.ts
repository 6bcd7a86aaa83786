/** Home mounts at launch, and the other tabs follow it one at a time. */
export const TAB_MOUNT_INTERVAL_MS = 200;

/** Long enough for the visible screen to paint, and over before a swipe back can start. */
export const HIDDEN_UPDATE_DELAY_MS = 200;
