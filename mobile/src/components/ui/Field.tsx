import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View, type TextInputProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { typography, useTheme } from '@/theme';

import { IconText } from './IconText';
import { Text, type TextVariant } from './Text';

export type FieldSurface = 'card' | 'inset';

export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert">
      <IconText icon={CircleAlert} text={message} color="danger" />
    </View>
  );
}

interface FieldProps extends PropsWithChildren {
  label?: string;
  error?: string;
  hint?: string;
  counter?: string;
  className?: string;
}

/** Lays out a label above a control, and its error or hint and its counter below. */
export function Field({ label, error, hint, counter, className, children }: FieldProps) {
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      {label && <Text variant="captionStrong">{label}</Text>}
      {children}
      {error || hint || counter ? (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FieldError message={error} />
            {hint && !error ? (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            ) : null}
          </View>
          {counter && (
            <Text variant="caption" color="muted">
              {counter}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

export function getFieldBoxClassName(state: {
  surface: FieldSurface;
  hasError: boolean;
  isFocused?: boolean;
}): string {
  return mergeClassNames(
    'min-h-[52px] flex-row items-center gap-2.5 rounded-input border border-border px-4',
    state.surface === 'inset' ? 'bg-inset' : 'bg-card',
    state.isFocused && 'border-highlight',
    state.hasError && 'border-danger',
  );
}

/** Returns the props that give a `TextInput` the theme's type and colours. */
export function useInputAppearance(variant: TextVariant = 'body') {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  return {
    placeholderTextColor: colors.muted,
    selectionColor: colors.highlight,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: variant === 'hero' ? 1.3 : 2,
    // A line height misplaces the text of a single-line input on iOS. The field's border, not an
    // outline, shows the focus.
    style: {
      fontFamily,
      fontSize,
      color: colors.foreground,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  } satisfies TextInputProps;
}
