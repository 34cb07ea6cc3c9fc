import { Platform } from 'react-native';

export interface Destination {
  lat: number | null;
  lng: number | null;
  address: string | null;
}

// People keep the trunk prefix after the codes of Switzerland, Austria, the UK and Germany. Italy needs its 0.
const TRUNK_PREFIX_PATTERN = /^((?:\+|00)4[1349])0/;

/** Reduces `phone` to what is dialled. The "(0)" in "+49 (0)40" applies only without the country code. */
export function toDialString(phone: string): string {
  const dialString = phone.replace(/^(\W*(?:\+|00)\d+\W*?)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return dialString.replace(/(?!^)\+/g, '').replace(TRUNK_PREFIX_PATTERN, '$1');
}

export function buildCallUrl(phone: string): string {
  return `tel:${toDialString(phone)}`;
}

/** Null when `destination` has neither coordinates nor an address. */
export function buildDirectionsUrl({ lat, lng, address }: Destination): string | null {
  const target = lat !== null && lng !== null ? `${lat},${lng}` : address && encodeURIComponent(address);
  if (!target) {
    return null;
  }
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${target}`
    : `https://www.google.com/maps/dir/?api=1&destination=${target}`;
}

export function buildMapSearchUrl(query: string): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?q=${encodeURIComponent(query)}`
    : `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(query)}`;
}
