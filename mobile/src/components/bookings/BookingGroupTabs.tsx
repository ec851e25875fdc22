import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import type { BookingGroup } from '@/services/bookings';
import { haptics } from '@/theme';

const GROUPS: BookingGroup[] = ['confirmed', 'past', 'cancelled'];

interface BookingGroupTabsProps {
  value: BookingGroup;
  onChange: (group: BookingGroup) => void;
}

/** Underlined, not chips, because in the Inbox these sit under a row of chips. */
export function BookingGroupTabs({ value, onChange }: BookingGroupTabsProps) {
  const { t } = useTranslation('bookings');

  function selectGroup(group: BookingGroup) {
    haptics.select();
    onChange(group);
  }

  return (
    <View role="tablist" className="mx-5 mb-2 flex-row flex-wrap border-b border-border">
      {GROUPS.map((group) => (
        <Touchable
          key={group}
          role="tab"
          aria-selected={group === value}
          onPress={() => selectGroup(group)}
          className={`-mb-px min-h-11 grow items-center justify-center border-b-2 px-2 ${
            group === value ? 'border-highlight' : 'border-transparent'
          }`}
        >
          <Text variant="label" color={group === value ? 'accent' : 'muted'}>
            {t(`groups.${group}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
