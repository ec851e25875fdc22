import { useImperativeHandle, useRef, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';

import { MoneyField, type MoneyFieldProps } from './MoneyField';
import { TextField, type TextFieldProps } from './TextField';

interface BindingProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Called after the form has taken the new text. */
  onChangeText?: (text: string) => void;
  onBlur?: TextInputProps['onBlur'];
  /** Shown while the form has no error of its own for this field. */
  error?: string;
  ref?: Ref<TextInput>;
}

/** Returns the props that bind a text input to the form field `name`. */
function useInputBinding<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  error,
  ref,
}: BindingProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  // The form needs the input for `setFocus` and for focusing the first invalid field.
  useImperativeHandle(field.ref, () => inputRef.current as TextInput);
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  return {
    ref: inputRef,
    value: field.value ?? '',
    error: fieldState.error?.message ?? error,
    onChangeText: (text) => {
      field.onChange(text);
      onChangeText?.(text);
    },
    onBlur: (event) => {
      field.onBlur();
      onBlur?.(event);
    },
  } satisfies Partial<TextFieldProps>;
}

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...fieldProps
}: BindingProps<Values, Output> & Omit<TextFieldProps, 'value'>) {
  const binding = useInputBinding({ control, name, ...fieldProps });
  return <TextField {...fieldProps} {...binding} />;
}

export function FormMoneyField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...fieldProps
}: BindingProps<Values, Output> & Omit<MoneyFieldProps, 'value'>) {
  const binding = useInputBinding({ control, name, ...fieldProps });
  return <MoneyField {...fieldProps} {...binding} />;
}
