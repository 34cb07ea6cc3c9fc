// Digits that people write beside a number, and that would otherwise be dialled with it.
const NON_PHONE_PATTERNS = [
  // "12.03.2027", "03/12/2027", "2027-03-12"
  /\b(?:\d\d?[./]\d\d?[./]\d{4}|\d{4}-\d\d-\d\d)\b/g,
  // "12.03.27", "12.03.", but no part of "06.39.98.12.34"
  /(?<![\d.])\d\d?\.\d\d?\.(?:\d\d)?(?![\d.])/g,
  // "8:00", "24h", "8-18 Uhr", "24/7"
  /(?<![\d./-])(?:\d\d?:\d\d|\d\d?(?:\.\d\d)?(?:[-–]\d\d?(?:\.\d\d)?)?(?:h|am|pm| ?Uhr)|24\/7)\b/g,
  // The hours in "Anna 08-18 040 66969 120"
  /(?<!\d[\s./-]*)\d\d?-\d\d?(?=\s+[+(0])/g,
  // The "2." of a list
  /(?<!\S)\d\.(?=\s)/g,
  // A postcode before its town, after a house number or a whole subscriber number
  /(?<=(?:[a-zß.] [1-9]\d{0,2}|\d{7})[\s-]+)\d{5}(?= [A-ZÄÖÜ])/g,
];
// A pasted number can hold typographic hyphens and dashes, U+2010 to U+2015.
const DIGIT_RUN_PATTERN = /\(?(?:\+ ?)?\d[\d\s()./\u2010-\u2015-]*\d/g;
// From a country code or trunk prefix on, with 8 more digits, which no postcode, date or house number has.
const PREFIXED_NUMBER_PATTERN = /(?:^|\s)(\(?[+0](?:\D*\d){8,})$/;
// Each matches a digit run that holds two numbers, and captures them.
const NUMBER_PAIR_PATTERNS = [
  // "202-555-0143 / 202-555-0144"
  /^((?:\D*\d){8,}?)\s*\/\s*((?:\D*\d){8,})$/,
  // "040 66969 120 030 23125 456"
  /^((?:\D*\d){9,}?)[\s/-]+(\(?0(?:\D*\d){6,})$/,
  // "202-555-0143 202-555-0144"
  /^(\S{12,})\s+(\S{12,})$/,
];
const UNCLOSED_PARENTHESIS_PATTERN = /^\((?!.*\))/;
const MIN_DIGIT_COUNT = 6;
// Beside a number with a prefix, a shorter run is more likely a house number with its postcode.
const MIN_UNPREFIXED_DIGIT_COUNT = 10;

/** The distinct phone numbers in free `text`, such as "Anna 040 / 66969-120, Ben 0171 3920012", in their order. */
export function findPhoneNumbers(text: string): string[] {
  const phoneText = NON_PHONE_PATTERNS.reduce((result, pattern) => result.replace(pattern, ','), text);
  const digitRuns = phoneText.match(DIGIT_RUN_PATTERN) ?? [];
  const hasPrefixedNumber = digitRuns.some((run) => PREFIXED_NUMBER_PATTERN.test(run));
  const minDigitCount = hasPrefixedNumber ? MIN_UNPREFIXED_DIGIT_COUNT : MIN_DIGIT_COUNT;
  const numbers = digitRuns
    .flatMap(
      (run) => PREFIXED_NUMBER_PATTERN.exec(run)?.[1] ?? (countDigits(run) >= minDigitCount ? run : []),
    )
    .flatMap(splitAdjacentNumbers)
    .map((number) => number.replace(UNCLOSED_PARENTHESIS_PATTERN, ''));
  return [...new Set(numbers)];
}

function splitAdjacentNumbers(digitRun: string): string[] {
  const pair = NUMBER_PAIR_PATTERNS.map((pattern) => pattern.exec(digitRun)).find(Boolean);
  return pair ? pair.slice(1).flatMap(splitAdjacentNumbers) : [digitRun];
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Puts no-break spaces into each of `phones` in `text`, so that a line never ends inside a number. */
export function preventPhoneWrapping(text: string, phones: string[]): string {
  return phones.reduce((result, phone) => result.replace(phone, phone.replaceAll(' ', '\u00a0')), text);
}
