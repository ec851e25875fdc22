import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconText, Text } from '@/components/ui';
import { useSendMessage } from '@/services/messages';
import {
  type OutgoingMessage,
  removeOutgoingMessage,
  useIsInFlight,
} from '@/stores/outgoing-messages';
import { useIsSocketConnected } from '@/stores/socket';

import { Bubble } from './Bubble';

interface OutgoingRowProps {
  message: OutgoingMessage;
  isWritable: boolean;
}

export function OutgoingRow({ message, isWritable }: OutgoingRowProps) {
  const { t } = useTranslation(['chat', 'common']);
  const isInFlight = useIsInFlight(message);
  const isConnected = useIsSocketConnected();
  const sendMessage = useSendMessage(message.responseId);

  if (isInFlight) {
    return (
      <View className="gap-1 pb-3">
        <Bubble variant="own" body={message.body} />
        <Text variant="caption" color="muted" className="self-end">
          {t('message.sending')}
        </Text>
      </View>
    );
  }
  return (
    <View>
      <Bubble variant="failed" body={message.body} />
      <View className="flex-row flex-wrap items-center justify-end gap-x-4">
        <IconText icon={CircleAlert} text={t('message.failed')} color="danger" />
        <Button
          variant="ghost"
          size="medium"
          className="px-0"
          label={t('common:actions.delete')}
          onPress={() => removeOutgoingMessage(message)}
        />
        {isWritable && (
          <Button
            variant="link"
            size="medium"
            className="px-0"
            label={t('common:actions.retry')}
            disabled={!isConnected}
            onPress={() => sendMessage(message)}
          />
        )}
      </View>
    </View>
  );
}
