import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AdaptersContext } from '@/adapters/context';
import type { Adapters } from '@/adapters/types';
import { queryClient } from '@/services/query-client';

export function AppProviders({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AdaptersContext value={adapters}>{children}</AdaptersContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
