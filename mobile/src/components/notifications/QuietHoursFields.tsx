import { getCalendars } from 'expo-localization';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionSheet, SelectField, SwitchRow, Text } from '@/components/ui';
import { formatClockTime } from '@/lib/dates';
import type {
  NotificationPreferences,
  PreferenceChanges,
} from '@/services/notification-preferences';

const BOUNDARIES = ['quiet_hours_start', 'quiet_hours_end'] as const;
type Boundary = (typeof BOUNDARIES)[number];

// Each list starts near the likely choice: the evening for the start, the morning for the end.
const FIRST_LISTED_HOUR = { quiet_hours_start: 18, quiet_hours_end: 5 };

function listHourOptions(boundary: Boundary, preferences: NotificationPreferences) {
  const otherBoundary = boundary === 'quiet_hours_start' ? 'quiet_hours_end' : 'quiet_hours_start';
  return Array.from({ length: 24 }, (_, offset) => (FIRST_LISTED_HOUR[boundary] + offset) % 24)
    .map((hour) => `${String(hour).padStart(2, '0')}:00:00`)
    .filter((time) => time !== preferences[otherBoundary])
    .map((time) => ({ value: time, label: formatClockTime(time) }));
}

/** Returns "New York" for "America/New_York". */
function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

interface QuietHoursFieldsProps {
  preferences: NotificationPreferences;
  disabled: boolean;
  onChange: (changes: PreferenceChanges) => void;
}

export function QuietHoursFields({ preferences, disabled, onChange }: QuietHoursFieldsProps) {
  const { t } = useTranslation('notifications');
  const [editedBoundary, setEditedBoundary] = useState<Boundary | null>(null);
  const sheetBoundary = editedBoundary ?? 'quiet_hours_start';

  function changeInDeviceZone(changes: PreferenceChanges) {
    onChange({ ...changes, time_zone: getCalendars()[0].timeZone ?? preferences.time_zone });
  }

  return (
    <>
      <SwitchRow
        icon={Moon}
        title={t('settings.quietHours.title')}
        subtitle={t('settings.quietHours.subtitle')}
        value={preferences.quiet_hours_enabled}
        onValueChange={(isEnabled) => changeInDeviceZone({ quiet_hours_enabled: isEnabled })}
        disabled={disabled}
      />
      {preferences.quiet_hours_enabled && (
        <View className="gap-2 px-4 pb-4">
          <View className="flex-row gap-3">
            {BOUNDARIES.map((boundary) => (
              <SelectField
                key={boundary}
                label={t(`settings.quietHours.${boundary}.label`)}
                value={formatClockTime(preferences[boundary])}
                onPress={() => setEditedBoundary(boundary)}
                disabled={disabled}
                surface="inset"
                className="flex-1"
              />
            ))}
          </View>
          <Text variant="caption" color="muted">
            {t('settings.quietHours.timeZone', { zone: formatTimeZone(preferences.time_zone) })}
          </Text>
        </View>
      )}
      <OptionSheet
        visible={editedBoundary !== null}
        onClose={() => setEditedBoundary(null)}
        title={t(`settings.quietHours.${sheetBoundary}.sheetTitle`)}
        options={listHourOptions(sheetBoundary, preferences)}
        value={preferences[sheetBoundary]}
        onSelect={(time) => changeInDeviceZone({ [sheetBoundary]: time })}
      />
    </>
  );
}
