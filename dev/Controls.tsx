import { DAY_MS, MINUTE_MS } from "@/domain/time";
import type { PermissionState } from "@/test/fakes/permission";
import type { PermissionStatus } from "@/types/permission";

import { bindField, Checkbox, Select, TextField } from "./controlInputs";
import { device, eraseDevice, useDeviceValue } from "./device";

const { state, services } = device;
const { application, billing, clock, screenTime } = services;

const SPEECH_FAILURES = [
  "none",
  "nothingHeard",
  "recognizerUnavailable",
  "recordingInterrupted",
] as const;

function setSpeechFailure(failure: (typeof SPEECH_FAILURES)[number]): void {
  state.speech.failure = failure === "none" ? null : failure;
}

function rebootDevice(): void {
  clock.reboot();
  location.reload();
}

function describePendingNotifications(): string {
  const descriptions = Object.values(state.notifications.scheduled).map(
    ({ title, deliveryMs }) => `“${title}” at ${new Date(deliveryMs).toLocaleString()}`,
  );
  return descriptions.join(", ") || "none";
}

function PermissionControls({
  name,
  permissionState,
}: {
  name: string;
  permissionState: PermissionState;
}) {
  const { read, write } = bindField(permissionState, "permission");
  // A permission changes in the Settings app, so the app learns of it on foreground.
  const changePermission = (permission: PermissionStatus) => {
    write(permission);
    application.enterForeground();
  };
  return (
    <>
      <Select
        label={`${name} permission`}
        options={["undetermined", "granted", "denied"]}
        read={read}
        write={changePermission}
      />
      <Select
        label={`${name} prompt`}
        options={["granted", "denied"]}
        {...bindField(permissionState, "promptAnswer")}
      />
    </>
  );
}

export function Controls({ onShowHomeScreen }: { onShowHomeScreen(): void }) {
  const [pendingNotifications] = useDeviceValue(describePendingNotifications);
  const [lastOpenedUrl] = useDeviceValue(() => state.application.lastOpenedUrl ?? "none");
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <button onClick={onShowHomeScreen}>Show the home screen</button>
        <button onClick={() => location.reload()}>Relaunch</button>
        <button onClick={rebootDevice}>Reboot</button>
        <button onClick={eraseDevice}>Reinstall</button>
        <button onClick={() => application.receiveUrl("unlatch://earn")}>
          Open unlatch://earn
        </button>
        <Checkbox label="Disk full" {...bindField(state.storage, "isFull")} />
        <p>Last opened link: {lastOpenedUrl}</p>
      </fieldset>
      <fieldset>
        <legend>Clock</legend>
        <button onClick={() => clock.advance(MINUTE_MS)}>+1 minute</button>
        <button onClick={() => clock.advance(5 * MINUTE_MS)}>+5 minutes</button>
        <button onClick={() => clock.advance(DAY_MS)}>+1 day</button>
        <button onClick={() => clock.shiftWallClock(-60 * MINUTE_MS)}>Set back an hour</button>
      </fieldset>
      <fieldset>
        <legend>Screen Time</legend>
        <Select
          label="Authorization prompt"
          options={["approved", "denied"]}
          {...bindField(state.screenTime, "promptAnswer")}
        />
        <button onClick={() => screenTime.setAuthorization("denied")}>Revoke authorization</button>
        <Checkbox
          label="Relock cannot be scheduled"
          {...bindField(state.screenTime, "failsToSchedule")}
        />
        <Checkbox
          label="Monitor misses its callback"
          {...bindField(state.screenTime, "missesMonitorCallback")}
        />
      </fieldset>
      <fieldset>
        <legend>App Store</legend>
        <Checkbox
          label="Offline"
          read={() => state.billing.offline}
          write={device.setAirplaneMode}
        />
        <Checkbox label="Refuse" {...bindField(state.billing, "refuse")} />
        <Checkbox label="Slow" {...bindField(state.billing, "slow")} />
        <Checkbox label="Eligible for the trial" {...bindField(state.billing, "isTrialEligible")} />
        <Select
          label="Payment sheet"
          options={["confirm", "cancel", "askToBuy"]}
          {...bindField(state.billing, "sheetAnswer")}
        />
        <button onClick={billing.grantPlus}>Approve or grant Plus</button>
        <button onClick={billing.revokePlus}>Refund Plus</button>
      </fieldset>
      <fieldset>
        <legend>Speech and audio</legend>
        <TextField label="Transcript" {...bindField(state.speech, "transcript")} />
        <PermissionControls name="Microphone" permissionState={state.speech} />
        <Select
          label="Failure"
          options={[...SPEECH_FAILURES]}
          read={() => state.speech.failure ?? "none"}
          write={setSpeechFailure}
        />
        <Checkbox
          label="Recognizes on the device"
          {...bindField(state.speech, "supportsOnDevice")}
        />
        <Checkbox label="Voice available" {...bindField(state.audio, "isVoiceAvailable")} />
      </fieldset>
      <fieldset>
        <legend>Notifications</legend>
        <PermissionControls name="Notification" permissionState={state.notifications} />
        <p>Scheduled: {pendingNotifications}</p>
      </fieldset>
    </>
  );
}
