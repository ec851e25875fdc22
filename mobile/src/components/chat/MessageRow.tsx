import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconText, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { formatDayLabel, formatTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import type { Message } from '@/services/messages';

import { Bubble } from './Bubble';
import type { MessageRowData } from './build-rows';

interface MessageRowProps {
  row: MessageRowData;
  otherName: string;
  maskingNote: string;
  onOpenActions: (message: Message) => void;
}

function DayHeading({ instant }: { instant: string }) {
  const now = useNow();
  return (
    <Text role="heading" variant="caption" color="muted" className="py-2 text-center">
      {formatDayLabel(instant, now)}
    </Text>
  );
}

export function MessageRow({ row, otherName, maskingNote, onOpenActions }: MessageRowProps) {
  const { t } = useTranslation('chat');
  const { message, isOwn, startsDay, endsGroup, receipt } = row;
  const time = formatTime(message.created_at);
  const name = isOwn ? t('message.you') : otherName;

  return (
    <View className={endsGroup ? 'gap-1 pb-3' : 'gap-1 pb-1'}>
      {startsDay && <DayHeading instant={message.created_at} />}
      <Pressable
        role="button"
        accessibilityLabel={t('message.label', { name, time, body: message.body })}
        accessibilityActions={[{ name: 'activate', label: t('message.actions') }]}
        onAccessibilityAction={() => onOpenActions(message)}
        onLongPress={() => onOpenActions(message)}
      >
        <Bubble variant={isOwn ? 'own' : 'received'} body={message.body} />
      </Pressable>
      {endsGroup && (
        <Text variant="caption" color="muted" className={isOwn ? 'self-end' : 'self-start'}>
          {joinDetails(time, receipt && t(`message.${receipt}`))}
        </Text>
      )}
      {message.is_masked && (
        <View className="py-1">
          <IconText icon={ShieldCheck} text={maskingNote} />
        </View>
      )}
    </View>
  );
}
