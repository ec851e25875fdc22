import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { formatMoney, type Currency } from '@/lib/money';
import type { InboxResponse } from '@/services/inbox';

import { getResponseOutcome } from './response-outcome';

interface OutcomeBadgeProps {
  response: InboxResponse;
  currency: Currency;
}

export function OutcomeBadge({ response, currency }: OutcomeBadgeProps) {
  const { t } = useTranslation('inbox');
  const outcome = getResponseOutcome(response);
  if (!outcome) return null;
  const amount = formatMoney(response.nightly_minor, currency);
  return <Badge tone={outcome.tone} label={t(`outcome.${outcome.key}.badge`, { amount })} />;
}
