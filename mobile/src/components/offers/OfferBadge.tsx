import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import type { RequestSummary } from '@/services/requests';
import type { Offer } from '@/services/responses';

export interface OfferProps {
  offer: Offer;
  request: RequestSummary;
}

/** The response's state and, for a counter, its difference from the budget. */
export function OfferBadge({ offer, request }: OfferProps) {
  const { t } = useTranslation(['offers', 'common']);
  const differenceMinor = offer.nightly_minor - request.budget_minor;
  const amount = formatMoney(Math.abs(differenceMinor), request);
  switch (offer.state) {
    case 'accepted':
      return <Badge tone="success" label={t('accepted')} />;
    case 'countered':
      return (
        <Badge
          tone="info"
          label={t(differenceMinor < 0 ? 'counteredLess' : 'counteredMore', { amount })}
        />
      );
    default:
      return (
        <Badge
          tone={offer.state === 'booked' ? 'success' : 'neutral'}
          label={t(`common:responseStates.${offer.state}`)}
        />
      );
  }
}
