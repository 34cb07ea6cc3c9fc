import { getCalendars, getLocales } from 'expo-localization';

/** The device's regional conventions, which are independent of its language. */
export interface Region {
  code: string | null;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
  weightUnit: 'kg' | 'lb';
  distanceUnit: 'km' | 'mi';
}

let cachedRegion: Region | null = null;

export function getRegion(): Region {
  cachedRegion ??= readRegion();
  return cachedRegion;
}

export function clearRegionCache(): void {
  cachedRegion = null;
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

function readRegion(): Region {
  const locale = getLocales()[0];
  const measurementSystem = locale.measurementSystem ?? (locale.regionCode === 'US' ? 'us' : 'metric');
  return {
    code: locale.regionCode,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupSeparator: locale.digitGroupingSeparator ?? ',',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? locale.regionCode !== 'US',
    weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
    distanceUnit: measurementSystem === 'metric' ? 'km' : 'mi',
  };
}
