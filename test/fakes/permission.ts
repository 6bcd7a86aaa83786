import type { PermissionStatus } from "@/types/permission";

export interface PermissionState {
  permission: PermissionStatus;
  /** How the user answers the system's prompt. */
  promptAnswer: "granted" | "denied";
}

export const UNASKED_PERMISSION: PermissionState = {
  permission: "undetermined",
  promptAnswer: "granted",
};

/** As on iOS, the prompt appears only once. */
export function createFakePermission(state: PermissionState) {
  return {
    getPermission: async () => state.permission,
    async requestPermission(): Promise<PermissionStatus> {
      if (state.permission === "undetermined") state.permission = state.promptAnswer;
      return state.permission;
    },
  };
}
