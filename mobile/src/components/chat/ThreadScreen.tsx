import { useEffect } from 'react';
import { View } from 'react-native';

import { BackHeader, QueryBoundary, Screen, Skeleton, SkeletonList } from '@/components/ui';
import { useMessageHistory } from '@/services/messages';
import { type Thread, useThread } from '@/services/threads';
import { useRoleStore } from '@/stores/role';

import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { ReadOnlyBar } from './ReadOnlyBar';
import { ThreadHeader } from './ThreadHeader';

function ConversationSkeleton() {
  return (
    <View className="flex-1 justify-center overflow-hidden px-5">
      <SkeletonList count={2}>
        <Skeleton className="h-16 w-2/3 self-end rounded-card" />
        <Skeleton className="h-11 w-1/2 rounded-card" />
        <Skeleton className="h-11 w-3/4 rounded-card" />
      </SkeletonList>
    </View>
  );
}

function ThreadFooter({ thread }: { thread: Thread }) {
  const reason = thread.read_only_reason;
  if (reason) return <ReadOnlyBar thread={thread} reason={reason} />;
  return <Composer responseId={thread.response.id} />;
}

export function ThreadScreen({ responseId }: { responseId: string }) {
  const threadQuery = useThread(responseId);
  const historyQuery = useMessageHistory(responseId);
  const thread = threadQuery.data;
  const role = thread?.role;

  // A link can open a thread of the other role, which its path does not tell.
  useEffect(() => {
    if (role) useRoleStore.getState().setRole(role);
  }, [role]);

  function refetchAll() {
    return Promise.all([threadQuery.refetch(), historyQuery.refetch()]);
  }

  return (
    <Screen
      scroll={false}
      header={thread ? <ThreadHeader thread={thread} /> : <BackHeader />}
      footer={thread && <ThreadFooter thread={thread} />}
    >
      <QueryBoundary
        query={{ ...threadQuery, refetch: refetchAll }}
        skeleton={<ConversationSkeleton />}
      >
        {(loadedThread) => (
          <QueryBoundary query={historyQuery} skeleton={<ConversationSkeleton />}>
            {({ messages }) => <Conversation thread={loadedThread} messages={messages} />}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
