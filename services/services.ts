import type { Application } from "./application";
import type { Audio } from "./audio";
import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { CodeRunner } from "./codeRunner";
import type { Haptics } from "./haptics";
import type { Network } from "./network";
import type { Notifications } from "./notifications";
import type { Random } from "./random";
import type { ScreenReader } from "./screenReader";
import type { ScreenTime } from "./screenTime";
import type { Speech } from "./speech";
import type { Storage } from "./storage";
import type { SystemViews } from "./systemViews";

export interface Services {
  application: Application;
  audio: Audio;
  billing: Billing;
  clock: Clock;
  codeRunner: CodeRunner;
  haptics: Haptics;
  network: Network;
  notifications: Notifications;
  random: Random;
  screenReader: ScreenReader;
  screenTime: ScreenTime;
  speech: Speech;
  storage: Storage;
  views: SystemViews;
}
