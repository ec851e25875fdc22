import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="mb-2 shrink-0 grow-0"
      contentContainerClassName="grow px-5"
    >
      <View role="tablist" className="grow flex-row border-b border-border">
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
    </ScrollView>
  );
}
