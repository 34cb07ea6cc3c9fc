// Digits with the usual separators. The lookahead leaves out a trailing "24h" or "8:00".
const NUMBER_PATTERN = /[+(]?\d[\d\s()./-]*\d(?![\da-z:])/gi;
// A second number that follows after only a space, a slash or a dash.
const SECOND_NUMBER_PATTERN = /^((?:\D*\d){8,}?)[\s/-]+\(?0(?:\D*\d){6,}$/;
const MIN_DIGIT_COUNT = 6;

/** The first phone number in free `text`, such as "Anna, 040 / 66969-120". */
export function findPhoneNumber(text: string): string | null {
  const match = text.match(NUMBER_PATTERN)?.find((item) => item.replace(/\D/g, '').length >= MIN_DIGIT_COUNT);
  return match?.replace(SECOND_NUMBER_PATTERN, '$1') ?? null;
}
