import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicture } from '@/components/illustrations';
import { OfferBadge, type OfferProps } from '@/components/offers/OfferBadge';
import { Badge, Card, Divider, Icon, ListRow, PageStatus } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import { getCountOptions, joinDetails } from '@/lib/text';
import { flattenPages } from '@/services/pagination';
import { useRequestResponses } from '@/services/responses';

import type { RequestProps } from './request-text';

const FOLDS = {
  questions: { icon: MessageCircle, tone: 'info', countField: 'question_count' },
  passed: { icon: CircleSlash, tone: 'neutral', countField: 'passed_count' },
  closed: { icon: Archive, tone: 'neutral', countField: 'closed_count' },
} as const;

interface FoldProps extends RequestProps {
  group: keyof typeof FOLDS;
}

function ResponseRow({ offer, request }: OfferProps) {
  const { t } = useTranslation(['requests', 'offers', 'common']);
  const router = useRouter();
  const { place, state, close_reason: closeReason, unread_count: unreadCount } = offer;
  const rowProps = {
    title: place.name,
    leading: <PlacePicture place={place} className="h-11 w-11 rounded-tile" />,
  };

  if (state === 'pending') {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('groups.notAnswered')}
        trailing={
          unreadCount > 0 ? (
            <Badge tone="info" label={t('groups.newMessages', { count: unreadCount })} />
          ) : undefined
        }
        onPress={() => router.push(`/threads/${offer.id}`)}
      />
    );
  }

  const namedPrice = offer.responded_at !== null && state !== 'passed';
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        closeReason
          ? t(`offers:closeReasons.${closeReason}`)
          : t(`common:placeTypes.${place.place_type}`),
        namedPrice && formatMoney(offer.nightly_minor, request),
      )}
      trailing={closeReason ? <OfferBadge offer={offer} request={request} /> : undefined}
      onPress={() => router.push(`/offers/${offer.id}`)}
    />
  );
}

function FoldRows({ request, group }: FoldProps) {
  const query = useRequestResponses(request.id, { group });
  return (
    <>
      {flattenPages(query.data).map((offer) => (
        <Fragment key={offer.id}>
          <Divider className="mx-4" />
          <ResponseRow offer={offer} request={request} />
        </Fragment>
      ))}
      <PageStatus query={query} />
    </>
  );
}

/** The responses that are not open offers. Their rows load when the fold opens. */
export function ResponseFold({
  request,
  group,
  isOpenByDefault = false,
}: FoldProps & { isOpenByDefault?: boolean }) {
  const { t } = useTranslation('requests');
  const [isOpenByChoice, setIsOpenByChoice] = useState<boolean | null>(null);
  const isOpen = isOpenByChoice ?? isOpenByDefault;
  const { icon, tone, countField } = FOLDS[group];
  const count = request.counts[countField];
  if (count === 0) return null;
  return (
    <Card padded={false}>
      <ListRow
        aria-expanded={isOpen}
        icon={icon}
        tone={tone}
        title={t(`groups.${group}`, getCountOptions(count))}
        trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />}
        onPress={() => setIsOpenByChoice(!isOpen)}
      />
      {isOpen && <FoldRows request={request} group={group} />}
    </Card>
  );
}
