import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Field, getFieldBoxClassName, type FieldSurface } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  /** The text of the selected option. */
  value?: string;
  placeholder?: string;
  onPress: () => void;
  error?: string;
  hint?: string;
  icon?: IconComponent;
  surface?: FieldSurface;
  disabled?: boolean;
  className?: string;
}

export function SelectField({
  value,
  placeholder,
  onPress,
  icon,
  surface = 'card',
  disabled = false,
  ...fieldProps
}: SelectFieldProps) {
  const { label, error, hint } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={value ? `${label}: ${value}` : label}
        accessibilityHint={error ?? hint}
        disabled={disabled}
        onPress={onPress}
        className={getFieldBoxClassName({ surface, hasError: Boolean(error) })}
      >
        {icon && <Icon icon={icon} size={18} />}
        <Text color={value && !disabled ? 'foreground' : 'muted'} className="flex-1 py-3">
          {value || placeholder}
        </Text>
        {!disabled && <Icon icon={ChevronDown} size={18} />}
      </Touchable>
    </Field>
  );
}
