import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfferCard } from '@/components/offers/OfferCard';
import { PictureCardSkeleton } from '@/components/offers/PictureCardSkeleton';
import { Card, EmptyState, IconText, OfflineNote, PagedList, SkeletonList } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useRepostRequest } from '@/hooks/use-repost-request';
import { formatDeadline } from '@/lib/instants';
import { getCountOptions } from '@/lib/text';
import { flattenPages } from '@/services/pagination';
import { DEFAULT_OFFER_SORT, useRequestResponses, type Offer } from '@/services/responses';

import { AnswerProgress } from './AnswerProgress';
import { CancelRequestButton } from './CancelRequestButton';
import { DeadlineBadge } from './DeadlineBadge';
import { OfferControls, type OfferFilters } from './OfferControls';
import type { RequestProps } from './request-text';
import { ResponseFold } from './ResponseFold';

function WaitingState({ request }: RequestProps) {
  const { t } = useTranslation('requests');
  const repostProps = useRepostRequest(request.id);
  const { counts, reach_count: reachCount } = request;

  if (counts.passed_count + counts.closed_count >= reachCount) {
    return (
      <EmptyState
        illustration="search"
        title={t('waiting.noOffersTitle')}
        message={t('waiting.allAnsweredMessage')}
        action={repostProps}
      />
    );
  }
  const hadOffers = counts.received_offer_count > 0;
  return (
    <EmptyState
      illustration="waiting"
      title={
        hadOffers ? t('waiting.noOffersTitle') : t('waiting.sentTitle', getCountOptions(reachCount))
      }
      message={t(hadOffers ? 'waiting.noOffersMessage' : 'waiting.sentMessage')}
    />
  );
}

interface OpenRequestViewProps extends RequestProps {
  onRefresh: () => Promise<unknown>;
  onBook: (offer: Offer) => void;
  onDecline: (offer: Offer) => void;
  onCancel: () => void;
}

export function OpenRequestView({
  request,
  onRefresh,
  onBook,
  onDecline,
  onCancel,
}: OpenRequestViewProps) {
  const { t } = useTranslation('requests');
  const [filters, setFilters] = useState<OfferFilters>({ sort: DEFAULT_OFFER_SORT });
  const query = useRequestResponses(request.id, { group: 'offers', ...filters });
  const now = useNow();
  const hasOffers = request.counts.offer_count > 0;

  const noMatchState = (
    <EmptyState
      illustration="search"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={{ label: t('list.showAllTypes'), onPress: () => setFilters({ sort: filters.sort }) }}
    />
  );

  return (
    <PagedList
      testID="offer-list"
      query={query}
      items={flattenPages(query.data)}
      onRefresh={onRefresh}
      keyExtractor={(offer) => offer.id}
      renderItem={(offer) => (
        <OfferCard
          offer={offer}
          request={request}
          onBook={() => onBook(offer)}
          onDecline={() => onDecline(offer)}
        />
      )}
      header={
        <>
          {hasOffers ? (
            <OfferControls request={request} filters={filters} onChange={setFilters} />
          ) : (
            <>
              <Card className="pb-3">
                <AnswerProgress request={request}>
                  <DeadlineBadge deadline={request.expires_at} />
                </AnswerProgress>
              </Card>
              <ResponseFold request={request} group="questions" isOpenByDefault />
            </>
          )}
          <OfflineNote message={t('list.offlineNote')} />
        </>
      }
      skeleton={
        <SkeletonList count={2}>
          <PictureCardSkeleton />
        </SkeletonList>
      }
      empty={hasOffers && filters.place_type ? noMatchState : <WaitingState request={request} />}
      footer={
        <View className="gap-3">
          {hasOffers && (
            <IconText
              icon={Info}
              text={t('list.datesNotHeld', { deadline: formatDeadline(request.expires_at, now) })}
            />
          )}
          <ResponseFold request={request} group="closed" isOpenByDefault={!hasOffers} />
          <ResponseFold request={request} group="passed" />
          <CancelRequestButton onPress={onCancel} />
        </View>
      }
    />
  );
}
