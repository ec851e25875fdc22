import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/ui';
import { formatMoney, parseMoney } from '@/lib/money';
import { i18n } from '@/locales/i18n';
import type { RequestSummary } from '@/services/requests';

import type { AnswerFieldProps } from './use-answer-choice';

/** Returns "€234 total" for a typed nightly price, or undefined while it does not parse. */
export function formatTypedTotal(text: string, request: RequestSummary): string | undefined {
  const price = parseMoney(text, request);
  if (!price.ok) return undefined;
  const amount = formatMoney(price.amountMinor * request.night_count, request);
  return i18n.t('total', { ns: 'common', amount });
}

interface CounterFieldProps extends AnswerFieldProps {
  label: string;
}

export function CounterField({ form, request, response, label }: CounterFieldProps) {
  const { t } = useTranslation('inbox');
  const name = `prices.${response.id}` as const;
  const text = useWatch({ control: form.control, name });
  const lastCounterMinor = response.last_counter_minor;
  return (
    <FormMoneyField
      control={form.control}
      name={name}
      label={label}
      currency={request}
      summary={formatTypedTotal(text ?? '', request)}
      hint={
        lastCounterMinor === null
          ? undefined
          : t('respond.lastCounter', { amount: formatMoney(lastCounterMinor, request) })
      }
    />
  );
}
