import { findPhoneNumber } from './phone-number';

test.each([
  ['Anna 040 66969 120', '040 66969 120'],
  ['Anna, 040 / 66969-120', '040 / 66969-120'],
  ['+49 (0)40 66969 120 (Anna)', '+49 (0)40 66969 120'],
  ['Flat 2, (202) 555-0143', '(202) 555-0143'],
  ['040 66969 120 24h', '040 66969 120'],
  ['040 66969 120 / 030 23125 456', '040 66969 120'],
  ['040 66969 120 030 23125 456', '040 66969 120'],
  ['Anna 040 66969 120, Ben 040 66969 121', '040 66969 120'],
  ['Anna, Musterweg 12 20095 Hamburg, 040 66969 120', '040 66969 120'],
  ['Ben (from 12.03.2027) 040 66969 120', '040 66969 120'],
  ['Anna 8-18 040 66969 120', '040 66969 120'],
  ['Anna 202-555-0143', '202-555-0143'],
  ['Neighbour at number 12', null],
])('findPhoneNumber finds in "%s" the number %s', (text, expectedNumber) => {
  expect(findPhoneNumber(text)).toBe(expectedNumber);
});
