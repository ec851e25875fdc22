import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { api, unwrap } from './client';
import { cursorPaging } from './pagination';
import { invalidateResources, queryClient } from './query-client';
import type { Schemas } from './types';

export type BlockedUser = Schemas['BlockedUser'];
export type NewReport = Schemas['ReportInputRequest'];

const BLOCKED_USERS_KEY = ['blocked-users'];

async function refreshAfterBlockChange(): Promise<void> {
  void invalidateResources('requests', 'responses', 'inbox', 'threads', 'messages', 'badges');
  await queryClient.invalidateQueries({ queryKey: BLOCKED_USERS_KEY });
}

export function useCreateReport() {
  return useMutation({
    mutationFn: (body: NewReport) => unwrap(api.POST('/reports', { body })),
  });
}

export function useBlockedUsers() {
  return useInfiniteQuery({
    queryKey: BLOCKED_USERS_KEY,
    ...cursorPaging,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/blocked-users', { params: { query: { cursor } }, signal })),
  });
}

export function useBlockUser() {
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.PUT('/blocked-users/{id}', { params: { path: { id } } })),
    onSuccess: refreshAfterBlockChange,
  });
}

export function useUnblockUser() {
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.DELETE('/blocked-users/{id}', { params: { path: { id } } })),
    onSettled: refreshAfterBlockChange,
  });
}
