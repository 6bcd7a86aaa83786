import { getErrorCode, type ServiceErrorCode } from "@/services/serviceError";

export const ERROR_MESSAGES: Record<ServiceErrorCode, string> = {
  unauthorized: "Screen Time access is off. Turn it on to lock and unlock apps.",
  authorizationRestricted: "A restriction on this iPhone blocks Screen Time access.",
  authorizationConflict: "Another app already manages Screen Time on this iPhone.",
  invalidAccountType:
    "Sign in to iCloud in Settings, then try again. A child’s account can’t use Unlatch.",
  passcodeRequired: "Set a passcode on this iPhone, then try again.",
  networkUnavailable: "This step needs the internet. Check your connection and try again.",
  tooManyTokens: "iPhone can lock up to 50 of each kind. Choose a category instead.",
  relockNotScheduled: "The lock timer couldn’t be set, so nothing was opened or spent. Try again.",
  storeUnavailable: "The App Store can’t be reached. Check your connection and try again.",
  purchaseCancelled: "Cancelled. You haven’t been charged.",
  purchasePending: "Your purchase is waiting for approval. Plus starts as soon as it arrives.",
  purchaseRefused: "The App Store didn’t accept the purchase. Your plan hasn’t changed.",
  speechPermissionDenied: "Unlatch needs the microphone and speech recognition to hear you.",
  networkConsentRequired: "This iPhone can’t recognize this language by itself.",
  nothingHeard: "We didn’t hear anything. Move closer and try again.",
  recordingInterrupted: "The recording was interrupted. Try again when you’re ready.",
  recognizerUnavailable:
    "Speech recognition isn’t working right now. This doesn’t count against you.",
  voiceUnavailable: "The voice isn’t available right now. This doesn’t count against you.",
  storageFailed: "That couldn’t be saved. Free up some space on your iPhone and try again.",
  unknown: "That didn’t work. Please try again.",
};

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}
