import {
  ENGLISH_SPECIES_NAMES,
  type SpeciesCode,
} from '../../../models/species-codes';

export const SPECIES_NAMES: Record<SpeciesCode, string> = {
  ...ENGLISH_SPECIES_NAMES,
  unknown: 'Unidentified',
};

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

export function formatPercentage(value: number | null): string {
  return value === null ? '—' : `${value.toFixed(1)}%`;
}

/** Turns an option of a field into a label: `boat_strike` into `Boat strike`. */
export function formatOption(option: string): string {
  return option.charAt(0).toUpperCase() + option.slice(1).replaceAll('_', ' ');
}

/** Formats `MM` as `Nov`. */
export function formatMonthName(month: string): string {
  return new Date(`2000-${month}`).toLocaleString('en', {
    month: 'short',
    timeZone: 'UTC',
  });
}

/** Formats two `YYYY-MM` values as `October 2025 – March 2026`. */
export function formatMonthRange(
  firstMonth: string,
  lastMonth: string,
): string {
  return new Intl.DateTimeFormat('en', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }).formatRange(new Date(firstMonth), new Date(lastMonth));
}
