import type { TFunction } from 'i18next';

export interface Formatters {
  /** "8 Jan", with the year when it is not the current one. */
  formatDate(timestamp: string): string;
  formatTime(timestamp: string): string;
  formatDateTime(timestamp: string): string;
  /** "7 min 12 s". */
  formatDuration(durationMs: number): string;
  /** "48 MB", in decimal units as the phone's storage settings show them. */
  formatByteCount(byteCount: number): string;
}

function splitDuration(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  const wholeSeconds = Math.floor(Math.max(0, totalSeconds));
  return {
    hours: Math.floor(wholeSeconds / 3600),
    minutes: Math.floor(wholeSeconds / 60) % 60,
    seconds: wholeSeconds % 60,
  };
}

/** "1:42" or "1:01:42", for timers and players. */
export function formatClock(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const leadingPart = hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes;
  return `${leadingPart}:${padDigits(seconds)}`;
}

export function createFormatters(locale: string, t: TFunction): Formatters {
  const dayFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const yearFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  function formatDate(timestamp: string): string {
    const date = new Date(timestamp);
    return (date.getFullYear() === new Date().getFullYear() ? dayFormat : yearFormat).format(date);
  }

  function formatTime(timestamp: string): string {
    return timeFormat.format(new Date(timestamp));
  }

  return {
    formatDate,
    formatTime,
    formatDateTime: (timestamp) => `${formatDate(timestamp)}, ${formatTime(timestamp)}`,

    formatDuration(durationMs) {
      const parts = splitDuration(durationMs / 1000);
      if (parts.hours > 0) {
        return t('common.duration.hours', parts);
      }
      return t(parts.minutes > 0 ? 'common.duration.minutes' : 'common.duration.seconds', parts);
    },

    formatByteCount(byteCount) {
      if (byteCount >= 1e9) {
        return `${numberFormat.format(byteCount / 1e9)} GB`;
      }
      return byteCount >= 1e6
        ? `${numberFormat.format(byteCount / 1e6)} MB`
        : `${numberFormat.format(Math.ceil(byteCount / 1e3))} kB`;
    },
  };
}
