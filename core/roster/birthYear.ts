import { LIMITS } from '../fields/limits';
import { withoutNumberFormat } from './cells';

export type YearReading = { year: number } | { reason: string };

const LONGEST_DATE = 80;
const TIME_OR_ASIDE =
  /\d{1,2}:\d\d(:\d\d([.,]\d+)?)?\s*([ap]\.?m\.?)?\s*(z|gmt|utc)?([+-]\d\d(:?\d\d)?)?|\(.*\)/gi;
const SHORT_YEAR = /^['’‘]?(\d\d)$/;
const SERIAL_NUMBER = /^(\d{5})([.,]\d+)?$/;
const PACKED_DATE = /^((?:19|20)\d\d)[01]\d[0-3]\d$|^[0-3]?\d[0-3]\d((?:19|20)\d\d)$/;
const SHORT_DATE = /^(\d\d?)([/. -]) ?(\d\d?)\2 ?(\d\d)\.?$/;

function fullYear(twoDigits: number): number {
  return twoDigits + (twoDigits < 50 ? 2000 : 1900);
}

function isMonthAndDay(month: number, day: number): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= 31;
}

function bareDate(value: string): string {
  if (value.length > LONGEST_DATE) return '';
  return withoutNumberFormat(value.replace(TIME_OR_ASIDE, ' ').trim());
}

/** The years that a date such as 16-04-23 can mean: with the year last, and with it first. */
function shortDateYears(date: string): { last: number | null; first: number | null } | null {
  const [, lead = '', , middle = '', end] = SHORT_DATE.exec(date) ?? [];
  if (!end) return null;
  const [a, b, c] = [Number(lead), Number(middle), Number(end)];
  const isPadded = lead.length === 2 && middle.length === 2;
  return {
    last: isMonthAndDay(a, b) || isMonthAndDay(b, a) ? fullYear(c) : null,
    first: isPadded && isMonthAndDay(b, c) ? fullYear(a) : null,
  };
}

/** The year of any date but an all-number one with a two-digit year. */
function plainYear(date: string): number | null {
  const short = SHORT_YEAR.exec(date);
  if (short) return fullYear(Number(short[1]));
  const serial = SERIAL_NUMBER.exec(date);
  // Spreadsheets count days from 30 December 1899.
  if (serial) return new Date(Date.UTC(1899, 11, 30 + Number(serial[1]))).getUTCFullYear();
  const packed = PACKED_DATE.exec(date);
  if (packed) return Number(packed[1] ?? packed[2]);

  const numbers: string[] = date.match(/\d+/g) ?? [];
  const [long, ...otherLong] = numbers.filter((digits) => digits.length > 2);
  if (long) {
    const isSeason = numbers.length === 2 && Number(numbers[1]) === (Number(long) + 1) % 100;
    return long.length === 4 && otherLong.length === 0 && !isSeason ? Number(long) : null;
  }
  const isDayMonthYear = numbers.length === 2 && /[a-z]{3}.*\D\d\d$/i.test(date);
  return isDayMonthYear ? fullYear(Number(numbers[1])) : null;
}

/**
 * Gives the reader for one column of birth dates or years. The order of day and month never
 * matters; whether a two-digit year comes first or last is learnt from the whole column.
 */
export function birthYearReader(column: string[]): (value: string) => YearReading {
  const thisYear = new Date().getFullYear();
  const isPossible = (year: number | null): boolean =>
    year !== null && year >= LIMITS.firstBirthYear && year <= thisYear;
  let leanToLast = 0;
  for (const value of column) {
    const years = shortDateYears(bareDate(value));
    if (years) leanToLast += Number(isPossible(years.last)) - Number(isPossible(years.first));
  }

  return (value) => {
    const date = bareDate(value);
    const { last, first } = shortDateYears(date) ?? { last: plainYear(date), first: null };
    // With slashes or dots the year comes last by custom; with dashes both orders are common.
    const isOpen = leanToLast === 0 && date.includes('-') && first !== last;
    if (isOpen && isPossible(first) && isPossible(last)) {
      return {
        reason: `Birth date “${value}” could be in ${first} or ${last}. Write the year with four digits.`,
      };
    }
    const year = leanToLast < 0 ? (first ?? last) : (last ?? first);
    if (year !== null) return { year };
    return {
      reason: `Birth date “${value.slice(0, LONGEST_DATE)}” has no clear year. Write it like 2016 or 2016-04-23.`,
    };
  };
}
