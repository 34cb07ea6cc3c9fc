// Digits with the usual separators. The lookahead leaves out a trailing "24h" or "8:00".
const NUMBER_PATTERN = /[+(]?\d[\d\s()./-]*\d(?![\da-z:])/gi;
// From a country code or trunk prefix on, with at least 9 digits, which no postcode, date or house number has.
const PREFIXED_NUMBER_PATTERN = /(?:^|\s)((?:\+|\(?0)(?:\D*\d){8,})$/;
// A second number that follows after only a space, a slash or a dash.
const SECOND_NUMBER_PATTERN = /^((?:\D*\d){8,}?)[\s/-]+\(?0(?:\D*\d){6,}$/;
const MIN_DIGIT_COUNT = 6;

/** The first phone number in free `text`, such as "Anna, 040 / 66969-120". One with a prefix takes precedence. */
export function findPhoneNumber(text: string): string | null {
  const candidates = text.match(NUMBER_PATTERN) ?? [];
  const number =
    candidates.map((candidate) => PREFIXED_NUMBER_PATTERN.exec(candidate)?.[1]).find(Boolean) ??
    candidates.find((candidate) => candidate.replace(/\D/g, '').length >= MIN_DIGIT_COUNT);
  return number?.replace(SECOND_NUMBER_PATTERN, '$1') ?? null;
}
