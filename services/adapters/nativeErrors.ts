import { SERVICE_ERROR_CODES, ServiceError, type ServiceErrorCode } from "../serviceError";

/** Keeps the `code` of a Swift `ServiceError`. Any other error gets `defaultCode`. */
export function toServiceError(error: unknown, defaultCode: ServiceErrorCode): ServiceError {
  const nativeCode = error instanceof Error && "code" in error ? error.code : null;
  const code = SERVICE_ERROR_CODES.find((candidate) => candidate === nativeCode) ?? defaultCode;
  return new ServiceError(code, error instanceof Error ? error.message : String(error));
}

/** Settles like `promise`, but rejects only with a `ServiceError`. */
export async function translateErrors<Value>(
  promise: Promise<Value>,
  defaultCode: ServiceErrorCode = "unknown",
): Promise<Value> {
  try {
    return await promise;
  } catch (error) {
    throw toServiceError(error, defaultCode);
  }
}
