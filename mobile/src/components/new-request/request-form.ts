import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { countNights, formatFullDate, formatWeekdayDate, type DateRange } from '@/lib/dates';
import { formatMoney, parseMoney } from '@/lib/money';
import { i18n } from '@/locales/i18n';
import type { PinDetails } from '@/services/geo';

const MAX_NIGHT_COUNT = 30;
export const MAX_NOTE_LENGTH = 500;
export const PARTY_LIMITS = { adults: { min: 1, max: 16 }, children: { min: 0, max: 10 } };

type DateLimits = Pick<PinDetails, 'earliest_check_in' | 'latest_check_out'>;

const t = i18n.getFixedT(null, 'requestForm');

/** Returns the message for dates that cannot be requested, or null for valid ones. */
export function findDatesError({ start, end }: DateRange, limits: DateLimits) {
  if (!start || !end) return t('dates.missing');
  if (start < limits.earliest_check_in) {
    return t('dates.tooEarly', { date: formatWeekdayDate(limits.earliest_check_in) });
  }
  if (end > limits.latest_check_out) {
    return t('dates.tooLate', { date: formatFullDate(limits.latest_check_out) });
  }
  if (end <= start) return t('dates.tooShort');
  if (countNights(start, end) > MAX_NIGHT_COUNT) {
    return t('dates.tooLong', { count: MAX_NIGHT_COUNT });
  }
  return null;
}

const fieldsSchema = z.object({
  dates: z.object({ start: z.string().nullable(), end: z.string().nullable() }),
  adults: z.number(),
  children: z.number(),
  budget: z.string(),
  currency: z.object({ currency: z.string(), currency_exponent: z.number() }),
  note: z.string(),
});

export type RequestFormValues = z.infer<typeof fieldsSchema>;

/** Parses the budget, which must be at least one major unit. */
export function parseBudget(text: string, currency: RequestFormValues['currency']) {
  const budget = parseMoney(text, currency);
  const minAmountMinor = 10 ** currency.currency_exponent;
  if (!budget.ok || budget.amountMinor >= minAmountMinor) return budget;
  const message = t('budget.tooLow', { amount: formatMoney(minAmountMinor, currency) });
  return { ok: false, message } as const;
}

/** The schema's output is the part of `POST /requests` that the details step supplies. */
export function createRequestFormSchema(limits: DateLimits) {
  return fieldsSchema.transform((values, context) => {
    const { dates, adults, children, currency, note } = values;
    const datesError = findDatesError(dates, limits);
    const budget = parseBudget(values.budget, currency);
    if (datesError) context.addIssue({ code: 'custom', path: ['dates'], message: datesError });
    if (!budget.ok) context.addIssue({ code: 'custom', path: ['budget'], message: budget.message });
    if (!dates.start || !dates.end || !budget.ok) return z.NEVER;
    return {
      check_in: dates.start,
      check_out: dates.end,
      adults,
      children,
      budget_minor: budget.amountMinor,
      currency: currency.currency,
      note: note.trim(),
    };
  });
}

export type RequestFormOutput = z.output<ReturnType<typeof createRequestFormSchema>>;
export type RequestFormControl = Control<RequestFormValues, unknown, RequestFormOutput>;
