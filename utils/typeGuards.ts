export type Guard<T> = (value: unknown) => value is T;

export const isString: Guard<string> = (value) => typeof value === "string";
export const isBoolean: Guard<boolean> = (value) => typeof value === "boolean";
export const isNumber: Guard<number> = (value): value is number => Number.isFinite(value);
export const isInteger: Guard<number> = (value): value is number => Number.isInteger(value);

export const isIsoTime: Guard<string> = (value): value is string =>
  isString(value) && !Number.isNaN(Date.parse(value));

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function isIntegerBetween(min: number, max: number): Guard<number> {
  return (value): value is number => isInteger(value) && value >= min && value <= max;
}

export function isOneOf<const T>(allowedValues: readonly T[]): Guard<T> {
  return (value): value is T => allowedValues.includes(value as T);
}

export function isNullOr<T>(guard: Guard<T>): Guard<T | null> {
  return (value) => value === null || guard(value);
}

export function isEither<A, B>(first: Guard<A>, second: Guard<B>): Guard<A | B> {
  return (value) => first(value) || second(value);
}

export function isArrayOf<T>(guard: Guard<T>): Guard<T[]> {
  return (value): value is T[] => Array.isArray(value) && value.every(guard);
}

export function isRecordOf<T>(guard: Guard<T>): Guard<Record<string, T>> {
  return (value): value is Record<string, T> =>
    isObject(value) && Object.values(value).every(guard);
}

/** The compiler requires a guard for every field of `T`. */
export function hasFields<T>(guards: { [Key in keyof T]-?: Guard<T[Key]> }): Guard<T> {
  return (value): value is T => {
    if (!isObject(value)) return false;
    for (const key in guards) if (!guards[key](value[key])) return false;
    return true;
  };
}
