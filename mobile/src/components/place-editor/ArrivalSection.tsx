import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, FormTextField, SectionHeader, SelectField, Sheet } from '@/components/ui';
import { formatClockTime } from '@/lib/dates';

import { MAX_TEXT_LENGTH, type SectionProps } from './place-form';

/** Returns each half hour from `firstHour`:00 to `lastHour`:30, in the API's format. */
function listHalfHours(firstHour: number, lastHour: number): string[] {
  return Array.from({ length: (lastHour - firstHour + 1) * 2 }, (_, index) => {
    const hour = String(firstHour + Math.floor(index / 2)).padStart(2, '0');
    return `${hour}:${index % 2 === 0 ? '00' : '30'}:00`;
  });
}

const TIMES = { check_in_time: listHalfHours(8, 21), check_out_time: listHalfHours(6, 17) };

interface TimeFieldProps extends SectionProps {
  name: keyof typeof TIMES;
  label: string;
}

function TimeField({ control, name, label }: TimeFieldProps) {
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectTime(time: string) {
    field.onChange(time);
    setIsOpen(false);
  }

  return (
    <View className="min-w-28 flex-1">
      <SelectField
        label={label}
        value={formatClockTime(field.value)}
        surface="inset"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <View role="radiogroup" className="-mx-1 flex-row flex-wrap">
          {TIMES[name].map((time) => (
            <View key={time} className="w-1/4 min-w-[72px] items-center">
              <Chip
                role="radio"
                label={formatClockTime(time)}
                selected={time === field.value}
                onPress={() => selectTime(time)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </View>
  );
}

export function ArrivalSection({ control }: SectionProps) {
  const { t } = useTranslation('places');
  return (
    <>
      <SectionHeader title={t('arrival.title')} />
      <Card className="gap-4">
        <View className="flex-row flex-wrap items-end gap-3">
          <TimeField control={control} name="check_in_time" label={t('arrival.checkIn')} />
          <TimeField control={control} name="check_out_time" label={t('arrival.checkOut')} />
        </View>
        <FormTextField
          control={control}
          name="arrival_instructions"
          label={t('arrival.instructions')}
          placeholder={t('arrival.instructionsPlaceholder')}
          hint={t('arrival.instructionsHint')}
          surface="inset"
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
      </Card>
    </>
  );
}
