import { parseInviteCode } from './invite-code';

test.each([
  ['lower case', 'k7m4qx'],
  ['spaces and dashes', ' K7M-4 QX '],
  ['a link', 'https://rudel.example/invite/K7M4QX'],
  ['a whole message', 'Help me look after Bruno in Rudel: https://rudel.example/invite/K7M4QX\nOr enter'],
  ['a link pasted after typed characters', 'K7https://rudel.example/invite/K7M4QX'],
])('the code is read from %s', (_description, text) => {
  expect(parseInviteCode(text)).toBe('K7M4QX');
});
