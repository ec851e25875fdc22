import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui';

import { STATUS_TONES, type NightStatus } from './nights';

const USUAL_STATUSES: NightStatus[] = ['booking', 'host', 'feed'];

export function CalendarLegend({ hasConflict }: { hasConflict: boolean }) {
  const { t } = useTranslation('places');
  const statuses: NightStatus[] = hasConflict ? [...USUAL_STATUSES, 'conflict'] : USUAL_STATUSES;
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {statuses.map((status) => (
        <Badge key={status} label={t(`calendar.reasons.${status}`)} tone={STATUS_TONES[status]} />
      ))}
    </View>
  );
}
