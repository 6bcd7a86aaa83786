export const SERVICE_ERROR_CODES = [
  "unauthorized",
  "authorizationRestricted",
  "authorizationConflict",
  "invalidAccountType",
  "passcodeRequired",
  "networkUnavailable",
  "tooManyTokens",
  "relockNotScheduled",
  "storeUnavailable",
  "purchaseCancelled",
  "purchasePending",
  "purchaseRefused",
  "speechPermissionDenied",
  "networkConsentRequired",
  "nothingHeard",
  "recordingInterrupted",
  "recognizerUnavailable",
  "voiceUnavailable",
  "storageFailed",
  "unknown",
] as const;

export type ServiceErrorCode = (typeof SERVICE_ERROR_CODES)[number];

/** The rejection value of every service. Screens show text for `code`, never `message`. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = "ServiceError";
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ServiceErrorCode {
  return error instanceof ServiceError ? error.code : "unknown";
}
