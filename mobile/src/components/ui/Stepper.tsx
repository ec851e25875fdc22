import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { haptics } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, hint, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation('common');

  function changeValue(nextValue: number) {
    haptics.select();
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
    onChange(nextValue);
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-y-1">
      <View className="shrink grow pr-3">
        <Text variant="label">{label}</Text>
        {hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-1">
        <IconButton
          icon={Minus}
          label={t('field.decrease', { label })}
          disabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="subheading" className="min-w-9 text-center">
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={t('field.increase', { label })}
          disabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}
