// Digits with the usual separators. The lookahead leaves out a trailing "24h" or "8:00".
const DIGIT_RUN_PATTERN = /[+(]?\d[\d\s()./-]*\d(?![\da-z:])/gi;
// From a country code or trunk prefix on, with at least 9 digits, which no postcode, date or house number has.
const PREFIXED_NUMBER_PATTERN = /(?:^|\s)((?:\+|\(?0)(?:\D*\d){8,})$/;
// A second number with a trunk prefix that follows after only a space, a slash or a dash.
const TWO_PREFIXED_NUMBERS_PATTERN = /^((?:\D*\d){8,}?)[\s/-]+(\(?0(?:\D*\d){6,})$/;
const SLASH_SEPARATED_NUMBERS_PATTERN = /^((?:\D*\d){8,}?)\s*\/\s*((?:\D*\d){8,})$/;
const DATE_PATTERN = /\b(?:\d{1,2}[./]\d{1,2}[./]\d{4}|\d{4}-\d\d-\d\d)\b/g;
const MIN_DIGIT_COUNT = 6;
// Beside a number with a prefix, a shorter run is more likely a house number with its postcode.
const MIN_UNPREFIXED_DIGIT_COUNT = 10;

/** The distinct phone numbers in free `text`, such as "Anna 040 / 66969-120, Ben 0171 3920012", in their order. */
export function findPhoneNumbers(text: string): string[] {
  const digitRuns = text.replace(DATE_PATTERN, ',').match(DIGIT_RUN_PATTERN) ?? [];
  const hasPrefixedNumber = digitRuns.some((run) => PREFIXED_NUMBER_PATTERN.test(run));
  const minDigitCount = hasPrefixedNumber ? MIN_UNPREFIXED_DIGIT_COUNT : MIN_DIGIT_COUNT;
  const numbers = digitRuns.flatMap(
    (run) => PREFIXED_NUMBER_PATTERN.exec(run)?.[1] ?? (countDigits(run) >= minDigitCount ? run : []),
  );
  return [...new Set(numbers.flatMap(splitAdjacentNumbers))];
}

function splitAdjacentNumbers(digitRun: string): string[] {
  const [, first, rest] =
    SLASH_SEPARATED_NUMBERS_PATTERN.exec(digitRun) ?? TWO_PREFIXED_NUMBERS_PATTERN.exec(digitRun) ?? [];
  return first && rest ? [first, rest].flatMap(splitAdjacentNumbers) : [digitRun];
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Puts no-break spaces into each of `phones` in `text`, so that a line never ends inside a number. */
export function preventPhoneWrapping(text: string, phones: string[]): string {
  return phones.reduce((result, phone) => result.replace(phone, phone.replaceAll(' ', '\u00a0')), text);
}
