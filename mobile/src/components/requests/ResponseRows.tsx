import { router, type Href } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicture } from '@/components/illustrations';
import { OfferBadge, type OfferProps } from '@/components/offers/OfferBadge';
import { Badge, Divider, ListRow, PageStatus } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { flattenPages } from '@/services/pagination';
import { useRequestResponses } from '@/services/responses';

import type { RequestProps } from './request-text';

export interface ResponseGroupProps extends RequestProps {
  group: 'questions' | 'passed' | 'closed';
}

interface NavigationProps {
  /** Runs before a row opens another screen. */
  onNavigate?: () => void;
}

function ResponseRow({ offer, request, onNavigate }: OfferProps & NavigationProps) {
  const { t } = useTranslation(['requests', 'offers', 'common']);
  const { place, state, close_reason: closeReason, unread_count: unreadCount } = offer;
  const rowProps = {
    title: place.name,
    leading: <PlacePicture place={place} className="h-11 w-11 rounded-tile" />,
  };

  function openRoute(href: Href) {
    onNavigate?.();
    router.push(href);
  }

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
        onPress={() => openRoute(`/threads/${offer.id}`)}
      />
    );
  }

  const hasOfferedPrice = offer.responded_at !== null && state !== 'passed';
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        closeReason
          ? t(`offers:closeReasons.${closeReason}`)
          : t(`common:placeTypes.${place.place_type}`),
        hasOfferedPrice && formatMoney(offer.nightly_minor, request),
      )}
      trailing={closeReason ? <OfferBadge offer={offer} request={request} /> : undefined}
      onPress={() => openRoute(`/offers/${offer.id}`)}
    />
  );
}

/** The paged rows of one group of responses that are not open offers. */
export function ResponseRows({ request, group, onNavigate }: ResponseGroupProps & NavigationProps) {
  const query = useRequestResponses(request.id, { group });
  return (
    <>
      {flattenPages(query.data).map((offer, index) => (
        <Fragment key={offer.id}>
          {index > 0 && <Divider className="mx-4" />}
          <ResponseRow offer={offer} request={request} onNavigate={onNavigate} />
        </Fragment>
      ))}
      <PageStatus query={query} />
    </>
  );
}
