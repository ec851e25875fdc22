import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SafetySheet } from '@/components/safety/SafetySheet';
import { BackHeader, IconButton } from '@/components/ui';
import { formatDateRange } from '@/lib/dates';
import { formatPartyShort } from '@/lib/party';
import { joinDetails } from '@/lib/text';
import type { Thread } from '@/services/threads';

import { TermsCard } from './TermsCard';

export function ThreadHeader({ thread }: { thread: Thread }) {
  const { t } = useTranslation('chat');
  const [isSafetySheetOpen, setIsSafetySheetOpen] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { place, request, other_user: otherUser } = thread;
  const isHost = thread.role === 'host';
  const dates = formatDateRange(request.check_in, request.check_out);

  return (
    <>
      <BackHeader
        title={isHost ? otherUser.display_name : place.name}
        subtitle={joinDetails(dates, formatPartyShort(request), isHost ? place.name : undefined)}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={t('thread.safety')}
            onPress={() => setIsSafetySheetOpen(true)}
          />
        }
      />
      {/* A small phone has no room for the card, the keyboard and the messages at once. */}
      <View className={isKeyboardVisible ? 'hidden' : 'flex'}>
        <TermsCard thread={thread} />
      </View>
      <SafetySheet
        visible={isSafetySheetOpen}
        onClose={() => setIsSafetySheetOpen(false)}
        subject={isHost ? { type: 'user', id: otherUser.id } : { type: 'place', id: place.id }}
        user={otherUser}
      />
    </>
  );
}
