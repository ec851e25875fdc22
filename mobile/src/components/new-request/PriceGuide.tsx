import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { IconText, Skeleton } from '@/components/ui';
import type { Coordinate } from '@/lib/geo';
import { formatMoney, type Currency } from '@/lib/money';
import { usePriceGuide } from '@/services/request-creation';
import { useRequestDraft } from '@/stores/request-draft';

/** The middle range of nearby bookings. It is advice only, and never fills in the budget. */
export function PriceGuide({ pin, currency }: { pin: Coordinate; currency: Currency }) {
  const { t } = useTranslation('requestForm');
  const input = useRequestDraft(
    useShallow(({ radiusKm, adults, children }) => ({
      ...pin,
      radius_km: radiusKm,
      adults,
      children,
      currency: currency.currency,
    })),
  );
  const { data: guide, isLoading } = usePriceGuide(input);

  if (isLoading) return <Skeleton className="my-0.5 h-3.5 w-4/5" />;
  // After a change of currency, the earlier range stays cached until the new one arrives.
  const range = guide?.currency === currency.currency ? guide.range : null;
  const text = range
    ? t('budget.guideRange', {
        low: formatMoney(range.low_minor, currency),
        high: formatMoney(range.high_minor, currency),
      })
    : t('budget.guideFallback');
  return <IconText icon={Lightbulb} text={text} />;
}
