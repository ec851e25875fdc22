import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { canAnswer } from '@/components/inbox/response-outcome';
import {
  BackHeader,
  PagedList,
  QueryFallback,
  RowSkeleton,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import {
  useHostResponses,
  useInboxRequest,
  usePendingResponses,
  type HostResponsesQuery,
  type InboxRequest,
  type PendingResponse,
} from '@/services/inbox';
import { flattenPages } from '@/services/pagination';
import { invalidateResources } from '@/services/query-client';

import { createAnswerSchema, EMPTY_ANSWER_FORM } from './answer-form';
import { AnswerBar } from './AnswerBar';
import { AnswerOptions } from './AnswerOptions';
import { ChatButton } from './ChatButton';
import { OutcomeCard } from './OutcomeCard';
import { PlaceAnswerCard } from './PlaceAnswerCard';
import { RequestOverview } from './RequestOverview';
import { SharedAnswerCard } from './SharedAnswerCard';

// The answer bar, which sits on the keyboard, and the error or hint under a price field.
const FOCUSED_PRICE_CLEARANCE = 170;

function renderKeyboardAwareScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOCUSED_PRICE_CLEARANCE} />;
}

function refreshInbox() {
  return invalidateResources('inbox');
}

interface RespondFormProps {
  entry: InboxRequest;
  responsesQuery: HostResponsesQuery;
  fetchedPendingResponses: PendingResponse[];
}

function RespondForm({ entry, responsesQuery, fetchedPendingResponses }: RespondFormProps) {
  const { t } = useTranslation('inbox');
  const { request } = entry;
  const responses = flattenPages(responsesQuery.data);
  // If only the pending list failed to refresh, the rows already show which ones have answered.
  const answeredIds = new Set(responses.filter((row) => !canAnswer(row)).map(({ id }) => id));
  const pendingResponses = fetchedPendingResponses.filter(({ id }) => !answeredIds.has(id));
  const form = useForm({
    defaultValues: EMPTY_ANSWER_FORM,
    resolver: zodResolver(createAnswerSchema(request, pendingResponses)),
  });
  const footer = (
    <AnswerBar
      form={form}
      entry={entry}
      responses={responses}
      pendingResponses={pendingResponses}
    />
  );
  const overview = (
    <RequestOverview entry={entry} responses={responses} pendingResponses={pendingResponses} />
  );
  const [firstResponse] = responses;

  if (entry.place_count === 1 && firstResponse) {
    const chatLabel = t('respond.chat', { name: entry.traveller.display_name });
    return (
      <Screen
        header={
          <BackHeader
            title={t('respond.title')}
            subtitle={firstResponse.place.name}
            trailing={<ChatButton response={firstResponse} label={chatLabel} />}
          />
        }
        footer={footer}
        onRefresh={refreshInbox}
      >
        <OutcomeCard entry={entry} response={firstResponse} />
        {overview}
        {canAnswer(firstResponse) && (
          <AnswerOptions form={form} request={request} response={firstResponse} />
        )}
      </Screen>
    );
  }

  const closingResponse = responses.find(
    ({ booking_id, close_reason }) => booking_id ?? close_reason,
  );
  const subtitle = t('card.places', { count: entry.place_count });
  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t('respond.title')} subtitle={subtitle} />}
      footer={footer}
    >
      <PagedList
        query={responsesQuery}
        items={responses}
        keyExtractor={(response) => response.id}
        renderItem={(response) => (
          <PlaceAnswerCard form={form} request={request} response={response} />
        )}
        onRefresh={refreshInbox}
        header={
          <>
            {request.state !== 'open' && closingResponse && (
              <OutcomeCard entry={entry} response={closingResponse} />
            )}
            {overview}
            {pendingResponses.length > 1 && (
              <SharedAnswerCard form={form} request={request} responses={pendingResponses} />
            )}
            <SectionHeader title={t('respond.yourPlaces')} />
          </>
        }
        renderScrollComponent={renderKeyboardAwareScrollView}
        skeleton={null}
        empty={null}
      />
    </Screen>
  );
}

export function RespondScreen() {
  const { t } = useTranslation('inbox');
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const entryQuery = useInboxRequest(requestId);
  const responsesQuery = useHostResponses(requestId);
  const pendingQuery = usePendingResponses(requestId);

  if (entryQuery.data && responsesQuery.data && pendingQuery.data) {
    return (
      <RespondForm
        key={requestId}
        entry={entryQuery.data}
        responsesQuery={responsesQuery}
        fetchedPendingResponses={pendingQuery.data}
      />
    );
  }
  const missingQuery = [entryQuery, responsesQuery].find((query) => !query.data) ?? pendingQuery;
  return (
    <Screen header={<BackHeader title={t('respond.title')} />}>
      <QueryFallback
        query={{ ...missingQuery, refetch: refreshInbox }}
        skeleton={
          <SkeletonList>
            <Skeleton className="h-40 rounded-card" />
            <RowSkeleton />
            <RowSkeleton />
            <RowSkeleton />
          </SkeletonList>
        }
      />
    </Screen>
  );
}
