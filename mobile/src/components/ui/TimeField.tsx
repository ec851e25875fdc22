import { useState } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { formatClockTime } from '@/lib/dates';

import { Chip } from './Chip';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

interface TimeFieldProps {
  label: string;
  sheetTitle?: string;
  /** The choices, as 'HH:MM:SS'. */
  times: string[];
  value: string;
  onChange: (time: string) => void;
  disabled?: boolean;
}

/** A field for a time of day, chosen from a grid in a sheet. */
export function TimeField({ label, sheetTitle, times, value, onChange, disabled }: TimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const columnClassName = useHasLargeText() ? 'w-1/2' : 'w-1/4';

  function selectTime(time: string) {
    onChange(time);
    setIsOpen(false);
  }

  return (
    <View className="min-w-28 flex-1">
      <SelectField
        label={label}
        value={formatClockTime(value)}
        surface="inset"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={sheetTitle ?? label}>
        <View role="radiogroup" className="-mx-1 flex-row flex-wrap">
          {times.map((time) => (
            <View key={time} className={`min-w-[72px] items-center ${columnClassName}`}>
              <Chip
                role="radio"
                label={formatClockTime(time)}
                selected={time === value}
                onPress={() => selectTime(time)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </View>
  );
}
