// Hermes has no `Intl.supportedValuesOf`, so the picker offers the zones of the larger countries and regions.
const CITIES_BY_AREA = {
  Africa: 'Cairo Casablanca Johannesburg Lagos Nairobi',
  America: `Anchorage Argentina/Buenos_Aires Bogota Caracas Chicago Denver Halifax Lima Los_Angeles Mexico_City
    New_York Phoenix Santiago Sao_Paulo St_Johns Toronto Vancouver`,
  Asia: `Bangkok Dhaka Dubai Hong_Kong Jakarta Jerusalem Karachi Kathmandu Kolkata Manila Riyadh Seoul Shanghai
    Singapore Tehran Tokyo`,
  Atlantic: 'Azores Canary Reykjavik',
  Australia: 'Adelaide Brisbane Darwin Perth Sydney',
  Europe: `Amsterdam Athens Berlin Brussels Bucharest Budapest Copenhagen Dublin Helsinki Istanbul Kyiv Lisbon
    London Luxembourg Madrid Moscow Oslo Paris Prague Rome Stockholm Vienna Warsaw Zurich`,
  Pacific: 'Auckland Fiji Honolulu',
};

const COMMON_TIME_ZONES = Object.entries(CITIES_BY_AREA).flatMap(([area, cities]) =>
  cities.split(/\s+/).map((city) => `${area}/${city}`),
);

/** The common zones and `requiredZones`, sorted by name. */
export function getTimeZoneOptions(requiredZones: string[]): { value: string; label: string }[] {
  return [...new Set([...COMMON_TIME_ZONES, ...requiredZones])]
    .sort()
    .map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ').replaceAll('/', ' / ') }));
}
