import { Platform } from 'react-native';

import { buildCallUrl, buildDirectionsUrl } from './external-links';

test.each([
  ['040 / 66969-101', 'tel:04066969101'],
  ['(040) 66969 101', 'tel:04066969101'],
  ['+49 (0)40 66969 101', 'tel:+494066969101'],
  ['0049 (0) 40 66969 101', 'tel:00494066969101'],
  ['+49 (040) 66969 101', 'tel:+494066969101'],
  ['+49 040 66969 101', 'tel:+494066969101'],
  ['+39 06 0000 0000', 'tel:+390600000000'],
  ['(0)40 66969 101', 'tel:04066969101'],
  ['\u202a+49 40 66969101\u202c', 'tel:+494066969101'],
])('the number %s is dialled as %s', (phone, expectedUrl) => {
  expect(buildCallUrl(phone)).toBe(expectedUrl);
});

test('directions open the maps app of the platform', () => {
  expect(buildDirectionsUrl({ lat: 53.5, lng: 10, address: 'Weg 1' })).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=53.5,10',
      android: 'https://www.google.com/maps/dir/?api=1&destination=53.5,10',
    }),
  );
});

test('directions without coordinates use the encoded address', () => {
  expect(buildDirectionsUrl({ lat: null, lng: null, address: 'A & B' })).toMatch(/=A%20%26%20B$/);
});
