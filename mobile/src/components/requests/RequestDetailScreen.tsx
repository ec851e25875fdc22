import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookSheet } from '@/components/offers/BookSheet';
import { DeclineSheet } from '@/components/offers/DeclineSheet';
import { PictureCardSkeleton } from '@/components/offers/PictureCardSkeleton';
import { BackHeader, Badge, QueryFallback, Screen, SkeletonList } from '@/components/ui';
import { formatMoney } from '@/lib/money';
import { formatPartyShort } from '@/lib/party';
import { joinDetails } from '@/lib/text';
import { invalidateResources } from '@/services/query-client';
import { useRequest } from '@/services/requests';
import type { Offer } from '@/services/responses';

import { CancelRequestSheet } from './CancelRequestSheet';
import { ClosedRequestActionBar, ClosedRequestView } from './ClosedRequestView';
import { OpenRequestView } from './OpenRequestView';
import { formatRequestDates, getRequestTitle, type RequestProps } from './request-text';
import { RequestTermsButton } from './RequestTermsButton';

const STATE_TONES = {
  open: 'accent',
  booked: 'success',
  expired: 'neutral',
  cancelled: 'neutral',
} as const;

function refreshRequest() {
  return invalidateResources('requests', 'responses');
}

function RequestHeader({ request, onCancel }: RequestProps & { onCancel: () => void }) {
  const { t } = useTranslation('common');
  return (
    <BackHeader
      title={getRequestTitle(request)}
      subtitle={joinDetails(
        formatRequestDates(request),
        formatPartyShort(request),
        t('perNight', { amount: formatMoney(request.budget_minor, request) }),
      )}
      trailing={
        request.state === 'open' && <RequestTermsButton request={request} onCancel={onCancel} />
      }
      badge={
        <Badge tone={STATE_TONES[request.state]} label={t(`requestStates.${request.state}`)} />
      }
    />
  );
}

function RequestDetail({ request }: RequestProps) {
  // The sheets keep their own copy of the offer, so a refusal stays readable after the list drops it.
  const [offerToBook, setOfferToBook] = useState<Offer | null>(null);
  const [offerToDecline, setOfferToDecline] = useState<Offer | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const isOpen = request.state === 'open';
  return (
    <>
      <Screen
        scroll={!isOpen}
        onRefresh={refreshRequest}
        header={<RequestHeader request={request} onCancel={() => setIsCancelling(true)} />}
        footer={!isOpen && <ClosedRequestActionBar request={request} />}
      >
        {isOpen ? (
          <OpenRequestView
            request={request}
            onRefresh={refreshRequest}
            onBook={setOfferToBook}
            onDecline={setOfferToDecline}
            onCancel={() => setIsCancelling(true)}
          />
        ) : (
          <ClosedRequestView request={request} />
        )}
      </Screen>
      <BookSheet offer={offerToBook} request={request} onClose={() => setOfferToBook(null)} />
      <DeclineSheet offer={offerToDecline} onClose={() => setOfferToDecline(null)} />
      <CancelRequestSheet
        request={request}
        visible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}

export function RequestDetailScreen({ requestId }: { requestId: string }) {
  const { t } = useTranslation('requests');
  const query = useRequest(requestId);
  if (query.data) return <RequestDetail request={query.data} />;
  return (
    <Screen header={<BackHeader title={t('summary.title')} />}>
      <QueryFallback
        query={query}
        skeleton={
          <SkeletonList>
            <PictureCardSkeleton />
            <PictureCardSkeleton />
          </SkeletonList>
        }
      />
    </Screen>
  );
}
