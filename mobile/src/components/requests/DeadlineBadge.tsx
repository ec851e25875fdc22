import Clock from 'lucide-react-native/icons/clock';

import { Badge } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { formatDeadline, isDeadlineUrgent } from '@/lib/instants';

interface DeadlineBadgeProps {
  deadline: string;
  /** Hides the badge until the last day. */
  onlyWhenUrgent?: boolean;
}

export function DeadlineBadge({ deadline, onlyWhenUrgent = false }: DeadlineBadgeProps) {
  const now = useNow();
  const isUrgent = isDeadlineUrgent(deadline, now);
  if (onlyWhenUrgent && !isUrgent) return null;
  return (
    <Badge
      icon={Clock}
      tone={isUrgent ? 'warning' : 'neutral'}
      label={formatDeadline(deadline, now)}
    />
  );
}
