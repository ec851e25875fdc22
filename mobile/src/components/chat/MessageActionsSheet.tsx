import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetySheet } from '@/components/safety/SafetySheet';
import { ListGroup, ListRow, Sheet, Text } from '@/components/ui';
import { toast } from '@/lib/toast';
import type { Message } from '@/services/messages';
import type { Thread } from '@/services/threads';

interface MessageActionsSheetProps {
  /** Null closes the sheet. */
  message: Message | null;
  otherUser: Thread['other_user'];
  onClose: () => void;
}

export function MessageActionsSheet({ message, otherUser, onClose }: MessageActionsSheetProps) {
  const { t } = useTranslation('chat');
  const [report, setReport] = useState({ messageId: '', isOpen: false });

  async function copyText({ body }: Message) {
    await setStringAsync(body);
    onClose();
    toast.success(t('message.copied'));
  }

  function openReport({ id }: Message) {
    onClose();
    setReport({ messageId: id, isOpen: true });
  }

  return (
    <>
      <Sheet visible={message !== null} onClose={onClose} title={t('message.actions')}>
        {message && (
          <>
            <Text color="muted" numberOfLines={3}>
              {message.body}
            </Text>
            <ListGroup>
              <ListRow icon={Copy} title={t('message.copy')} onPress={() => copyText(message)} />
              {message.sender_id === otherUser.id && (
                <ListRow
                  icon={Flag}
                  title={t('thread.safety')}
                  onPress={() => openReport(message)}
                />
              )}
            </ListGroup>
          </>
        )}
      </Sheet>
      <SafetySheet
        visible={report.isOpen}
        onClose={() => setReport({ ...report, isOpen: false })}
        subject={{ type: 'message', id: report.messageId }}
        user={otherUser}
      />
    </>
  );
}
