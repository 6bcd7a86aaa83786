import { CODE_SCENES } from "./codeScenes";
import { EARN_SCENES } from "./earnScenes";
import { EXTREME_SCENES } from "./extremeScenes";
import { HOME_SCENES } from "./homeScenes";
import { ITEM_SCENES } from "./itemScenes";
import { LAUNCH_SCENES } from "./launchScenes";
import { LEARN_SCENES } from "./learnScenes";
import { PROGRESS_SCENES } from "./progressScenes";
import { RESTRICTION_SCENES } from "./restrictionScenes";
import { PLAN_SCENES, SETTINGS_SCENES } from "./settingsScenes";
import { SPEECH_SCENES } from "./speechScenes";

/** Every state of every screen, for the screenshots and for the accessibility scan. */
export const SCENES = [
  ...LAUNCH_SCENES,
  ...HOME_SCENES,
  ...RESTRICTION_SCENES,
  ...EARN_SCENES,
  ...LEARN_SCENES,
  ...ITEM_SCENES,
  ...CODE_SCENES,
  ...SPEECH_SCENES,
  ...EXTREME_SCENES,
  ...PROGRESS_SCENES,
  ...SETTINGS_SCENES,
  ...PLAN_SCENES,
];
