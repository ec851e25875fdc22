import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getCurrencySymbol, type Currency } from '@/lib/money';

import { Field, getFieldBoxClassName, useInputAppearance } from './Field';
import { Text, type TextVariant } from './Text';

const MAX_INPUT_LENGTH = 18;
const MAX_HERO_LENGTH = 9;
const MAX_INLINE_SUMMARY_LENGTH = 6;

export interface MoneyFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label. The card around the field shows the visible one. */
  label: string;
  currency: Currency;
  error?: string;
  hint?: string;
  /** The parsed total, such as "€255 for 3 nights". */
  summary?: string;
  size?: 'hero' | 'compact';
  ref?: Ref<TextInput>;
}

function getAmountVariant(size: 'hero' | 'compact', amountLength: number): TextVariant {
  if (size === 'compact') return 'heading';
  return amountLength > MAX_HERO_LENGTH ? 'title' : 'hero';
}

export function MoneyField({
  label,
  currency,
  error,
  hint,
  summary,
  size = 'compact',
  className,
  onBlur,
  ...inputProps
}: MoneyFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const symbol = getCurrencySymbol(currency.currency);
  const amountLength = symbol.length + (inputProps.value?.length ?? 0);
  const variant = getAmountVariant(size, amountLength);
  const appearance = useInputAppearance(variant);
  const isSummaryInline = amountLength <= MAX_INLINE_SUMMARY_LENGTH;
  const boxClassName =
    size === 'hero'
      ? 'min-h-[52px] flex-row items-center gap-2.5'
      : getFieldBoxClassName({ surface: 'inset', isFocused, hasError: Boolean(error) });
  const summaryText = summary ? (
    <Text color="muted" className={isSummaryInline ? 'max-w-[50%] text-right' : ''}>
      {summary}
    </Text>
  ) : null;

  return (
    <Field error={error} hint={hint} className={className}>
      <View className={boxClassName}>
        <View className={`flex-1 flex-row items-center ${symbol.length > 1 ? 'gap-1.5' : ''}`}>
          <Text aria-hidden variant={variant}>
            {symbol}
          </Text>
          <TextInput
            accessibilityLabel={label}
            accessibilityHint={error ?? summary}
            inputMode={currency.currency_exponent === 0 ? 'numeric' : 'decimal'}
            returnKeyType="done"
            placeholder="0"
            maxLength={MAX_INPUT_LENGTH}
            className="min-h-11 min-w-0 flex-1 p-0"
            {...appearance}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              inputProps.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
        </View>
        {isSummaryInline && summaryText}
      </View>
      {!isSummaryInline && summaryText}
    </Field>
  );
}
