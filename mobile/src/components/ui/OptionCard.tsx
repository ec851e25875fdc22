import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { haptics } from '@/theme';

import { Card } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { RadioMark } from './SelectionMarks';

interface OptionCardProps
  extends PropsWithChildren, Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  selected: boolean;
  onPress: () => void;
}

/** One choice of a radio group. `children` show while it is selected. */
export function OptionCard({ selected, onPress, children, ...rowProps }: OptionCardProps) {
  function selectOption() {
    haptics.select();
    onPress();
  }

  return (
    <Card selected={selected} padded={false}>
      <ListRow
        role="radio"
        aria-checked={selected}
        onPress={selectOption}
        trailing={<RadioMark checked={selected} />}
        {...rowProps}
      />
      {selected && children ? <View className="gap-3 px-4 pb-4">{children}</View> : null}
    </Card>
  );
}
