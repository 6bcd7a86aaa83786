import "./preview.css";
import "./standIns.css";

import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";

import { App } from "@/app/App";
import type { Services } from "@/services/services";
import { FakeTokenLabel } from "@/test/fakes/FakeTokenLabel";

import { BrowserStack } from "./BrowserStack";
import { device } from "./device";
import { createIframeSandbox } from "./iframeSandbox";
import { Preview } from "./Preview";
import { pickSelection } from "./StandInPicker";

// Without this, the browser keeps inactive tabs in the layout.
enableScreens();

device.services.screenTime.pickSelection = pickSelection;

const { codeRunner, SandboxHost } = createIframeSandbox();

const services: Services = {
  ...device.services,
  codeRunner,
  views: {
    TokenLabel: FakeTokenLabel,
    StackContainer: BrowserStack,
    SandboxHost,
    hasNativeAnimationDriver: false,
  },
};

function DevApp() {
  return (
    <Preview>
      <App services={services} />
    </Preview>
  );
}

registerRootComponent(DevApp);
