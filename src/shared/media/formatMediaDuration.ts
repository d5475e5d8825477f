import { formatClock } from '../i18n/formatters';

/** "0:24". A recording of under a second reads "0:01", and an unknown duration is blank. */
export function formatMediaDuration(durationSec: number | null): string {
  return durationSec === null ? '' : formatClock(Math.max(1, durationSec));
}
