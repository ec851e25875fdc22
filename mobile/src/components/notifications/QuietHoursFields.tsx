import { getCalendars } from 'expo-localization';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow, Text, TimeField } from '@/components/ui';
import type {
  NotificationPreferences,
  PreferenceChanges,
} from '@/services/notification-preferences';

const BOUNDARIES = ['quiet_hours_start', 'quiet_hours_end'] as const;
type Boundary = (typeof BOUNDARIES)[number];

function listHours(boundary: Boundary, preferences: NotificationPreferences) {
  const otherBoundary = boundary === 'quiet_hours_start' ? 'quiet_hours_end' : 'quiet_hours_start';
  return Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00:00`).filter(
    (time) => time !== preferences[otherBoundary],
  );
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
              <TimeField
                key={boundary}
                label={t(`settings.quietHours.${boundary}.label`)}
                sheetTitle={t(`settings.quietHours.${boundary}.sheetTitle`)}
                times={listHours(boundary, preferences)}
                value={preferences[boundary]}
                onChange={(time) => changeInDeviceZone({ [boundary]: time })}
                disabled={disabled}
              />
            ))}
          </View>
          <Text variant="caption" color="muted">
            {t('settings.quietHours.timeZone', { zone: formatTimeZone(preferences.time_zone) })}
          </Text>
        </View>
      )}
    </>
  );
}
