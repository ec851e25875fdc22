import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { formatCount } from '@/lib/text';

import { Field, getFieldBoxClassName, useInputAppearance, type FieldSurface } from './Field';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder, not above the input. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconComponent;
  /** Shows the length of `value` against `maxLength`. */
  showCounter?: boolean;
  trailing?: ReactNode;
  surface?: FieldSurface;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  showCounter = false,
  trailing,
  surface = 'card',
  secureTextEntry = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation('common');
  const appearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value = '', maxLength, multiline, editable = true } = inputProps;
  return (
    <Field
      label={hideLabel ? undefined : label}
      error={error}
      hint={hint}
      counter={
        showCounter && maxLength
          ? t('field.counter', {
              length: formatCount(value.length),
              maxLength: formatCount(maxLength),
            })
          : undefined
      }
      className={className}
    >
      <View className={getFieldBoxClassName({ surface, isFocused, hasError: Boolean(error) })}>
        {icon && <Icon icon={icon} size={18} />}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          placeholder={hideLabel ? label : undefined}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-0 py-3.5 ${multiline ? 'max-h-56 min-h-28' : ''} ${editable ? '' : 'opacity-60'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...appearance}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="ghost"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            className="-mr-3"
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}
