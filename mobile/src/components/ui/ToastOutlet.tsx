import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import {
  registerToastOutlet,
  setActiveToast,
  useToastStore,
  type ToastContent,
} from '@/stores/toast';
import { shadows, spacing } from '@/theme';

import { IconTile } from './IconTile';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_TONES = { error: 'danger', success: 'success', info: 'info' } as const;
const VISIBILITY_TIMES_MS = { error: 6000, success: 3000, info: 5000 };

function ToastCard({ type, title, message, onPress }: ToastContent) {
  const tone = TOAST_TONES[type];

  function pressToast() {
    Toast.hide();
    onPress?.();
  }

  return (
    <View role="alert" className="w-full max-w-lg px-4">
      <Touchable
        onPress={pressToast}
        className="flex-row items-center gap-3 rounded-card border border-border bg-card p-2.5 pr-4"
        style={shadows.floating}
      >
        <IconTile icon={TONE_ICONS[tone]} tone={tone} />
        <View className="flex-1">
          <Text variant="label">{title ?? message}</Text>
          {title && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {message}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const toastConfig: ToastConfig = {
  card: ({ props }) => <ToastCard {...(props as ToastContent)} />,
  // The library renders its default type before the first toast.
  success: () => null,
};

function ActiveToast({ content }: { content: ToastContent }) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Toast.show({
      type: 'card',
      props: content,
      visibilityTime: VISIBILITY_TIMES_MS[content.type],
      onHide: () => setActiveToast(null),
    });
  }, [content]);

  return <Toast config={toastConfig} topOffset={insets.top + spacing.rowGap} />;
}

/**
 * A sheet is a native modal and covers the root's toasts, so the root and each sheet have an outlet.
 * The topmost one shows the toast, and the next one takes it over when that sheet closes.
 */
export function ToastOutlet() {
  const outletId = useId();
  const content = useToastStore((state) =>
    state.outletIds.at(-1) === outletId ? state.activeToast : null,
  );
  useEffect(() => registerToastOutlet(outletId), [outletId]);
  return content && <ActiveToast content={content} />;
}
