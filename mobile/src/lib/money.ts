import { getLocales } from 'expo-localization';

import { i18n } from '@/locales/i18n';

/** The exponent comes from the server: `Intl` disagrees with ISO 4217 for IDR, HUF, COP and PKR. */
export interface Currency {
  currency: string;
  currency_exponent: number;
}

interface NumberSeparators {
  decimal: string;
  grouping: string;
}

export type ParsedMoney = { ok: true; amountMinor: number } | { ok: false; message: string };

// A 30-night total of the largest amount must stay below Number.MAX_SAFE_INTEGER.
const MAX_AMOUNT_DIGITS = 14;
const NO_BREAK_SPACE = '\u00a0';

// Each symbol names one currency. The other currencies show their ISO 4217 code.
const CURRENCY_SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  IDR: 'Rp',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  PHP: '₱',
  THB: '฿',
  TRY: '₺',
  USD: '$',
  VND: '₫',
};

// Groups of three digits, or the Indian groups of two before the last three, with one separator.
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function getDeviceSeparators(): NumberSeparators {
  const [locale] = getLocales();
  return {
    decimal: locale.decimalSeparator ?? '.',
    grouping: locale.digitGroupingSeparator ?? ',',
  };
}

export function getCurrencySymbol(currencyCode: string): string {
  return CURRENCY_SYMBOLS[currencyCode] ?? currencyCode;
}

function formatAmount(amountMinor: number, exponent: number, separators: NumberSeparators) {
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  const whole = digits.slice(0, digits.length - exponent);
  const fraction = digits.slice(digits.length - exponent);
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, separators.grouping);
  return Number(fraction) === 0 ? groupedWhole : groupedWhole + separators.decimal + fraction;
}

/** Returns "€85", "€85.50" or "Rp 12.500.000" for a non-negative `amountMinor`. */
export function formatMoney(
  amountMinor: number,
  { currency, currency_exponent }: Currency,
  separators = getDeviceSeparators(),
): string {
  const symbol = getCurrencySymbol(currency);
  const gap = /[a-z]$/i.test(symbol) ? NO_BREAK_SPACE : '';
  return symbol + gap + formatAmount(amountMinor, currency_exponent, separators);
}

/** Returns the text that prefills a price field. `parseMoney` reads it back unchanged. */
export function formatMoneyInput(
  amountMinor: number,
  { currency_exponent }: Currency,
  separators = getDeviceSeparators(),
): string {
  return formatAmount(amountMinor, currency_exponent, { ...separators, grouping: '' });
}

/** Converts Arabic-Indic digits and separators, and reduces every kind of group gap to a space. */
function normalizeAmountText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\s'’\u066c]+/g, ' ')
    .trim();
}

function splitAmountText(text: string, separators: NumberSeparators) {
  const [, whole = '', mark = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isGrouping =
    GROUPED_DIGITS_PATTERN.test(text) && (whole.includes(mark) || mark === separators.grouping);
  if (mark === '' || isGrouping) return { whole: text, mark: '', fraction: '' };
  return { whole, mark, fraction };
}

function reject(message: string): ParsedMoney {
  return { ok: false, message };
}

/** Parses a typed price such as `85.5`, `85,50`, `1 200` or one in the locale's grouping. */
export function parseMoney(
  input: string,
  { currency, currency_exponent: exponent }: Currency,
  separators = getDeviceSeparators(),
): ParsedMoney {
  const text = normalizeAmountText(input.replace(getCurrencySymbol(currency), ''));
  if (text === '') return reject(i18n.t('common:money.empty'));

  const { whole, mark, fraction } = splitAmountText(text, separators);
  const hasValidWhole = /^\d*$/.test(whole) || GROUPED_DIGITS_PATTERN.test(whole);
  if (!/\d/.test(text) || !hasValidWhole || (mark !== '' && whole.includes(mark))) {
    return reject(i18n.t('common:money.invalid', { example: exponent === 0 ? '8500' : '85.50' }));
  }

  // "1.200" is 1200 to some people and 1.2 to others, unless the locale and the currency settle it.
  const isLocaleDecimal = mark === separators.decimal && exponent === fraction.length;
  if (mark !== '' && GROUPED_DIGITS_PATTERN.test(text) && !isLocaleDecimal) {
    return reject(i18n.t('common:money.ambiguous', { whole: whole + fraction }));
  }

  if (fraction.length > exponent) {
    return reject(
      exponent === 0
        ? i18n.t('common:money.noDecimals', { currency })
        : i18n.t('common:money.tooManyDecimals', { count: exponent }),
    );
  }

  const amountMinor = Number(whole.replace(/\D/g, '') + fraction.padEnd(exponent, '0'));
  if (amountMinor >= 10 ** MAX_AMOUNT_DIGITS) return reject(i18n.t('common:money.tooLarge'));
  return { ok: true, amountMinor };
}
