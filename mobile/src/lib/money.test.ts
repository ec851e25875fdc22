import { formatMoney, formatMoneyInput, parseMoney } from './money';

const EUR = { currency: 'EUR', currency_exponent: 2 };
const JPY = { currency: 'JPY', currency_exponent: 0 };
const IDR = { currency: 'IDR', currency_exponent: 2 };
const KWD = { currency: 'KWD', currency_exponent: 3 };

const ENGLISH = { decimal: '.', grouping: ',' };
const GERMAN = { decimal: ',', grouping: '.' };

describe('formatMoney', () => {
  it.each([
    [8500, EUR, ENGLISH, '€85'],
    [8550, EUR, ENGLISH, '€85.50'],
    [5, EUR, ENGLISH, '€0.05'],
    [120_050, EUR, GERMAN, '€1.200,50'],
    [84_000, JPY, ENGLISH, '¥84,000'],
    [3_000_000_000, IDR, GERMAN, 'Rp\u00a030.000.000'],
    [12_345, KWD, ENGLISH, 'KWD\u00a012.345'],
  ])(
    'formats %d minor units of %j with %j as %s',
    (amountMinor, currency, separators, expected) => {
      expect(formatMoney(amountMinor, currency, separators)).toBe(expected);
    },
  );
});

describe('formatMoneyInput', () => {
  it('has no symbol and no grouping', () => {
    expect(formatMoneyInput(120_050, EUR, GERMAN)).toBe('1200,50');
  });
});

describe('parseMoney', () => {
  it.each([
    ['85', EUR, ENGLISH, 8500],
    ['85.5', EUR, ENGLISH, 8550],
    ['85,50', EUR, ENGLISH, 8550],
    ['85.5', EUR, GERMAN, 8550],
    ['85.', EUR, ENGLISH, 8500],
    ['.5', EUR, ENGLISH, 50],
    ['19.99', EUR, ENGLISH, 1999],
    ['€ 85', EUR, ENGLISH, 8500],
    ['1 200', EUR, ENGLISH, 120_000],
    ['1\u202f200,50', EUR, GERMAN, 120_050],
    ['1’200.50', EUR, ENGLISH, 120_050],
    ['1,200', EUR, ENGLISH, 120_000],
    ['1.200', EUR, GERMAN, 120_000],
    ['1.200,50', EUR, ENGLISH, 120_050],
    ['1,20,000', EUR, ENGLISH, 12_000_000],
    ['12.500.000', IDR, ENGLISH, 1_250_000_000],
    ['12,000', JPY, ENGLISH, 12_000],
    ['12.345', KWD, ENGLISH, 12_345],
    ['٨٥٫٥', EUR, ENGLISH, 8550],
  ])('parses %j in %j with %j as %d', (text, currency, separators, amountMinor) => {
    expect(parseMoney(text, currency, separators)).toEqual({ ok: true, amountMinor });
  });

  it.each(['abc', '-5', '1e3', '8 5', '1,2,3', '1,200,50', '.'])('rejects %j', (text) => {
    expect(parseMoney(text, EUR, ENGLISH)).toEqual({
      ok: false,
      message: 'Enter a price in digits, such as 85.50.',
    });
  });

  it.each([
    ['1.200', ENGLISH],
    ['1,200', GERMAN],
  ])('reports %j with %j as ambiguous', (text, separators) => {
    expect(parseMoney(text, EUR, separators)).toEqual({
      ok: false,
      message: 'That can be read two ways. Write 1200 without separators, or use fewer decimals.',
    });
  });

  it.each([
    ['  ', EUR, 'Enter a price.'],
    ['85.5555', EUR, 'Use at most 2 decimals.'],
    ['85.5', JPY, 'JPY has no decimals. Enter a whole amount.'],
    ['9999999999999999', EUR, 'That price is too high.'],
  ])('explains why %j is not an amount of %j', (text, currency, message) => {
    expect(parseMoney(text, currency, ENGLISH)).toEqual({ ok: false, message });
  });
});
