import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Field, Text, useInputAppearance } from '@/components/ui';
import { mergeClassNames } from '@/lib/class-names';

export const CODE_LENGTH = 6;

// Android draws transparent text in the default colour, and iOS sends no touches to a view whose
// opacity is 0.01 or less.
const INVISIBLE_INPUT_STYLE = { color: 'transparent', opacity: 0.02 };

interface CodeFieldProps {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  hint: string;
  error?: string;
}

/** One input drawn as a box per digit, so that paste and autofill work as in any text field. */
export function CodeField({ label, value, onChangeText, hint, error }: CodeFieldProps) {
  const { keyboardAppearance, style } = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={mergeClassNames(
                'min-h-16 flex-1 items-center justify-center rounded-input border border-border bg-card',
                index === activeIndex && 'border-2 border-highlight',
                error && 'border-danger',
              )}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={(text) => onChangeText(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={keyboardAppearance}
          selectionColor="transparent"
          className="absolute inset-0"
          style={{ ...style, ...INVISIBLE_INPUT_STYLE }}
        />
      </View>
    </Field>
  );
}
