import type { Application } from "@/services/application";

import { createEmitter } from "./emitter";

export const SETTINGS_URL = "app-settings:";

export interface ApplicationState {
  initialUrl: string | null;
  lastOpenedUrl: string | null;
}

export function createFakeApplication(state: ApplicationState) {
  const foregrounds = createEmitter();
  const urls = createEmitter<[url: string]>();
  const application: Application = {
    subscribeToForeground: foregrounds.subscribe,
    subscribeToUrl: urls.subscribe,
    getInitialUrl: async () => state.initialUrl,
    async openUrl(url) {
      state.lastOpenedUrl = url;
    },
    openSettings: () => application.openUrl(SETTINGS_URL),
  };
  return { ...application, enterForeground: foregrounds.emit, receiveUrl: urls.emit };
}
