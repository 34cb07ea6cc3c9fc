import { getRegion } from './region';

const KG_PER_LB = 0.45359237;
const KM_PER_MI = 1.609344;

/**
 * Parses a typed non-negative number, or returns null. Both `,` and `.` are decimal separators, except where
 * the region's group separator precedes groups of exactly three digits: `1.000` is 1000 in Germany.
 */
export function parseDecimal(text: string): number | null {
  const groupSeparator = new RegExp(`[\\s${getRegion().groupSeparator}]`, 'g');
  const groupedNumber = new RegExp(`^([1-9]\\d{0,2}(?:${groupSeparator.source}\\d{3})+)([.,]\\d+)?$`);
  const ungroupedText = text
    .trim()
    .replace(groupedNumber, (match: string, integerPart: string, fractionPart: string = '') =>
      fractionPart.startsWith(getRegion().groupSeparator)
        ? match
        : integerPart.replace(groupSeparator, '') + fractionPart,
    );
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(ungroupedText) ? Number(ungroupedText.replace(',', '.')) : null;
}

export function roundTo(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Formats with the region's separators and without trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 2): string {
  const { decimalSeparator, groupSeparator } = getRegion();
  const [integerPart = '', fractionPart] = String(roundTo(value, maxFractionDigits)).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return fractionPart ? groupedPart + decimalSeparator + fractionPart : groupedPart;
}

/** The initial text of a number field. */
export function formatNumberInput(value: number | null, maxFractionDigits = 2): string {
  return value === null
    ? ''
    : String(roundTo(value, maxFractionDigits)).replace('.', getRegion().decimalSeparator);
}

export function convertFromKg(kg: number): number {
  return getRegion().weightUnit === 'lb' ? kg / KG_PER_LB : kg;
}

export function convertToKg(weight: number): number {
  return getRegion().weightUnit === 'lb' ? weight * KG_PER_LB : weight;
}

export function convertFromKm(km: number): number {
  return getRegion().distanceUnit === 'mi' ? km / KM_PER_MI : km;
}

export function convertToKm(distance: number): number {
  return getRegion().distanceUnit === 'mi' ? distance * KM_PER_MI : distance;
}

export function formatWeight(kg: number): string {
  const { weightUnit } = getRegion();
  return `${formatNumber(convertFromKg(kg), weightUnit === 'kg' ? 2 : 1)} ${weightUnit}`;
}

export function formatDistance(km: number): string {
  return `${formatNumber(convertFromKm(km), 1)}\u00a0${getRegion().distanceUnit}`;
}
