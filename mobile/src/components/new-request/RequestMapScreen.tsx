import { Stack } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CitySearch } from '@/components/map';
import { BackButton } from '@/components/ui';
import { updateRequestDraft, useIsRequestDraftRestored } from '@/stores/request-draft';
import { shadows, spacing } from '@/theme';

import { RadiusPanel } from './RadiusPanel';
import { RequestMap } from './RequestMap';

const TOOLBAR_MARGIN = 12;

export function RequestMapScreen() {
  const { t } = useTranslation('common');
  const safeArea = useSafeAreaInsets();
  const isDraftRestored = useIsRequestDraftRestored();
  const [panelHeight, setPanelHeight] = useState(0);
  const toolbarTop = safeArea.top + TOOLBAR_MARGIN;

  if (!isDraftRestored) return <View className="flex-1 bg-map-land" />;

  return (
    <View className="flex-1 overflow-hidden bg-map-land">
      {/* The back swipe of iOS would take over drags of the map and the slider. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <RequestMap insets={{ top: toolbarTop + spacing.touchTarget, bottom: panelHeight }} />
      <View className="absolute inset-x-5 flex-row items-center gap-3" style={{ top: toolbarTop }}>
        <BackButton icon={X} label={t('actions.close')} />
        <CitySearch
          className="flex-1"
          onSelect={({ lat, lng }) => updateRequestDraft({ pin: { lat, lng } })}
        />
      </View>
      <View
        className="absolute -inset-x-px bottom-0 max-h-[65%] rounded-t-sheet border border-b-0 border-border bg-card pt-5"
        style={{ ...shadows.floating, paddingBottom: safeArea.bottom }}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <RadiusPanel />
      </View>
    </View>
  );
}
