import { registerRootComponent } from "expo";
import { createElement } from "react";
import { useWindowDimensions } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/app/App";
import { FontScaleContext } from "@/context/FontScaleContext";
import {
  billingModule,
  deviceModule,
  notificationsModule,
  screenTimeModule,
  speechModule,
} from "@/modules/system-services";
import { createApplication } from "@/services/adapters/application";
import { createAudio } from "@/services/adapters/audio";
import { createAudioSession } from "@/services/adapters/audioSession";
import { createBilling } from "@/services/adapters/billing";
import { createClock } from "@/services/adapters/clock";
import { createWebViewSandbox } from "@/services/adapters/codeRunner";
import { createHaptics } from "@/services/adapters/haptics";
import { createNetwork } from "@/services/adapters/network";
import { createNotifications } from "@/services/adapters/notifications";
import { createRandom } from "@/services/adapters/random";
import { createScreenReader } from "@/services/adapters/screenReader";
import { createScreenTime } from "@/services/adapters/screenTime";
import { createSpeech } from "@/services/adapters/speech";
import { StackContainer } from "@/services/adapters/StackContainer";
import { createStorage } from "@/services/adapters/storage";
import { TokenLabel } from "@/services/adapters/TokenLabel";
import type { Services } from "@/services/services";

const audioSession = createAudioSession();
const { codeRunner, SandboxHost } = createWebViewSandbox();

const services: Services = {
  application: createApplication(screenTimeModule),
  audio: createAudio(speechModule, audioSession),
  billing: createBilling(billingModule),
  clock: createClock(deviceModule),
  codeRunner,
  haptics: createHaptics(deviceModule),
  network: createNetwork(),
  notifications: createNotifications(notificationsModule),
  random: createRandom(),
  screenReader: createScreenReader(),
  screenTime: createScreenTime(screenTimeModule),
  speech: createSpeech(speechModule, audioSession),
  storage: createStorage(),
  views: { SandboxHost, StackContainer, TokenLabel, hasNativeAnimationDriver: true },
};

function Root() {
  const { fontScale } = useWindowDimensions();
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(FontScaleContext, { value: fontScale }, createElement(App, { services })),
  );
}

registerRootComponent(Root);
