/** Home mounts at launch, and the other tabs follow it one at a time. */
export const TAB_MOUNT_INTERVAL_MS = 200;

/** Lets the visible screen paint first. It is short because a swipe back uncovers the tab. */
export const HIDDEN_UPDATE_DELAY_MS = 200;
