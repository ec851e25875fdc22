import Clock from 'lucide-react-native/icons/clock';

import { Badge } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { formatDeadline, getHoursUntil } from '@/lib/instants';

const URGENT_HOURS = 24;

interface DeadlineBadgeProps {
  deadline: string;
  /** Hides the badge until the last day. */
  onlyWhenUrgent?: boolean;
}

export function DeadlineBadge({ deadline, onlyWhenUrgent = false }: DeadlineBadgeProps) {
  const now = useNow();
  const isUrgent = getHoursUntil(deadline, now) < URGENT_HOURS;
  if (onlyWhenUrgent && !isUrgent) return null;
  return (
    <Badge
      icon={Clock}
      tone={isUrgent ? 'warning' : 'neutral'}
      label={formatDeadline(deadline, now)}
    />
  );
}
