import { shiftToLocalMs, type LocalTime } from "@/domain/localDay";
import { DAY_MS } from "@/domain/time";

/** Times are shifted before formatting, because a formatter keeps the time zone it was made in. */
const DATE_FORMATS = {
  time: { hour: "numeric", minute: "2-digit" },
  weekdayInitial: { weekday: "narrow" },
  weekday: { weekday: "long" },
  monthDay: { month: "short", day: "numeric" },
  fullDate: { month: "short", day: "numeric", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

const formatters: Partial<Record<DateFormat, Intl.DateTimeFormat>> = {};

function formatUtc(timeMs: number, format: DateFormat): string {
  formatters[format] ??= new Intl.DateTimeFormat(undefined, {
    ...DATE_FORMATS[format],
    timeZone: "UTC",
  });
  return formatters[format].format(timeMs);
}

export function formatLocalTime(time: LocalTime, format: DateFormat): string {
  return formatUtc(shiftToLocalMs(time), format);
}

/** Formats a local day number. */
export function formatDay(day: number, format: DateFormat): string {
  return formatUtc(day * DAY_MS, format);
}

/** Returns "1 minute" or "2 minutes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "4:05", or "1:04:05" from an hour up. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const pad = (value: number) => String(value).padStart(2, "0");
  const seconds = pad(totalSeconds % 60);
  return hours > 0 ? `${hours}:${pad(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
