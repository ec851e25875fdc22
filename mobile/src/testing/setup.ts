import '@/locales/i18n';

import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '@/services/query-client';
import { configureSession, endSession } from '@/services/session';

import { createTokenStorage } from './adapters';
import { API_URL, apiServer } from './api-server';
import { guardConsole } from './console-guard';
import { installFakeWebSocket } from './socket';
import { interceptTimeouts } from './timeouts';

configure({ asyncUtilTimeout: 10_000 });

const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaultOptions.queries, retry: false },
  // A pending garbage collection timer would keep Jest from exiting.
  mutations: { ...defaultOptions.mutations, gcTime: Infinity },
});

beforeAll(() => apiServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(() => {
  configureSession(API_URL, createTokenStorage());
  installFakeWebSocket();
});

afterEach(async () => {
  cleanup();
  await endSession();
  onlineManager.setOnline(true);
  apiServer.resetHandlers();
});

afterEach(guardConsole());

afterAll(() => apiServer.close());

// A closing sheet leaves a timeout, which would fire during the next test file and fail it.
afterAll(interceptTimeouts());
