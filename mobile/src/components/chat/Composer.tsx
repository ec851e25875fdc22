import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { ActionBar, IconButton, Text, useInputAppearance } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { formatCount } from '@/lib/text';
import { createIdempotencyKey } from '@/services/idempotency';
import { MAX_MESSAGE_LENGTH, useSendMessage } from '@/services/messages';
import { setMessageDraft, useMessageDraft } from '@/stores/message-drafts';
import { useIsSocketConnected } from '@/stores/socket';
import { haptics } from '@/theme';

const COUNTER_MIN_LENGTH = MAX_MESSAGE_LENGTH - 200;
// The socket reconnects on every return to the foreground, usually in less time than this.
const CONNECTING_NOTE_DELAY_MS = 1000;

/** It alone subscribes to the draft, so typing renders nothing else. */
export function Composer({ responseId }: { responseId: string }) {
  const { t } = useTranslation(['chat', 'common']);
  const appearance = useInputAppearance();
  const draft = useMessageDraft(responseId);
  const isConnected = useIsSocketConnected();
  const wasRecentlyConnected = useDebouncedValue(isConnected, CONNECTING_NOTE_DELAY_MS);
  const sendMessage = useSendMessage(responseId);
  const body = draft.trim();

  function sendDraft() {
    haptics.select();
    sendMessage({ responseId, body, idempotencyKey: createIdempotencyKey() });
    setMessageDraft(responseId, '');
  }

  return (
    <ActionBar
      className="gap-2"
      note={isConnected || wasRecentlyConnected ? undefined : t('composer.connecting')}
      offlineNote={t('composer.offline')}
    >
      <View className="flex-row items-end gap-2.5">
        <View className="min-h-11 flex-1 justify-center rounded-sheet border border-border bg-inset px-4">
          <TextInput
            {...appearance}
            multiline
            accessibilityLabel={t('composer.label')}
            placeholder={t('composer.label')}
            maxLength={MAX_MESSAGE_LENGTH}
            value={draft}
            onChangeText={(text) => setMessageDraft(responseId, text)}
            className="max-h-32 px-0 py-2.5"
          />
        </View>
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('composer.send')}
          disabled={!isConnected || body === ''}
          onPress={sendDraft}
        />
      </View>
      {draft.length >= COUNTER_MIN_LENGTH && (
        <Text
          variant="caption"
          color={draft.length >= MAX_MESSAGE_LENGTH ? 'danger' : 'muted'}
          className="px-4"
        >
          {t('common:field.counter', {
            length: formatCount(draft.length),
            maxLength: formatCount(MAX_MESSAGE_LENGTH),
          })}
        </Text>
      )}
    </ActionBar>
  );
}
