import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { getResponseOutcome } from '@/components/inbox/response-outcome';
import { ListGroup, ListRow } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import type { HostResponse, InboxRequest } from '@/services/inbox';

const TONE_ICONS = { success: Check, info: ArrowLeftRight, neutral: X };

/** Says how the place answered, or why it no longer can. */
export function OutcomeCard({ entry, response }: { entry: InboxRequest; response: HostResponse }) {
  const { t } = useTranslation('inbox');
  const outcome = getResponseOutcome(response);
  if (!outcome) return null;
  const values = {
    name: entry.traveller.display_name,
    amount: formatMoney(response.nightly_minor, entry.request),
    total: formatMoney(response.total_minor, entry.request),
  };
  return (
    <ListGroup>
      <ListRow
        icon={TONE_ICONS[outcome.tone]}
        tone={outcome.tone}
        title={t(`outcome.${outcome.key}.title`, values)}
        subtitle={t(`outcome.${outcome.key}.message`, values)}
        className="py-4"
      />
    </ListGroup>
  );
}
