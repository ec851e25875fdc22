import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, FormMoneyField, Text } from '@/components/ui';
import { countNights } from '@/lib/dates';
import type { Coordinate } from '@/lib/geo';
import { formatMoney } from '@/lib/money';

import { CurrencyPicker } from './CurrencyPicker';
import { PriceGuide } from './PriceGuide';
import { parseBudget, type RequestFormControl } from './request-form';

function BudgetField({ control }: { control: RequestFormControl }) {
  const { t } = useTranslation(['requestForm', 'common']);
  const [text, currency, { start, end }] = useWatch({
    control,
    name: ['budget', 'currency', 'dates'],
  });

  function formatSummary() {
    const budget = parseBudget(text, currency);
    if (!budget.ok) return undefined;
    if (!start || !end) {
      return t('common:perNight', { amount: formatMoney(budget.amountMinor, currency) });
    }
    const count = countNights(start, end);
    const amount = formatMoney(budget.amountMinor * count, currency);
    return t('common:totalForNights', { amount, count });
  }

  return (
    <FormMoneyField
      control={control}
      name="budget"
      size="hero"
      label={t('budget.label')}
      currency={currency}
      summary={formatSummary()}
      hint={t('budget.hint')}
    />
  );
}

interface BudgetCardProps {
  control: RequestFormControl;
  pin: Coordinate;
  pinCurrency: string;
}

export function BudgetCard({ control, pin, pinCurrency }: BudgetCardProps) {
  const { t } = useTranslation('requestForm');
  const { field } = useController({ control, name: 'currency', rules: { deps: 'budget' } });
  return (
    <Card className="pb-3 pt-1">
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {t('budget.label')}
        </Text>
        <CurrencyPicker value={field.value} pinCurrency={pinCurrency} onChange={field.onChange} />
      </View>
      <BudgetField control={control} />
      <Divider className="my-2.5" />
      <PriceGuide pin={pin} currency={field.value} />
    </Card>
  );
}
