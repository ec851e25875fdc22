import { useIsFocused } from 'expo-router';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button, IconButton, IconTile, Spinner, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatCount } from '@/lib/text';
import { ApiError } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-messages';
import type { Reach } from '@/services/request-creation';
import { updateRequestDraft } from '@/stores/request-draft';
import type { Tone } from '@/theme';

interface ReachRowProps {
  title: string;
  hint: string;
  tone?: Tone;
  isBusy?: boolean;
  trailing?: ReactNode;
}

export function ReachRow({ title, hint, tone = 'accent', isBusy, trailing }: ReachRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      {isBusy ? (
        <View aria-hidden className="size-11 items-center justify-center rounded-tile bg-inset">
          <Spinner />
        </View>
      ) : (
        <IconTile icon={RadioTower} tone={tone} />
      )}
      <View accessible aria-busy={isBusy} className="flex-1">
        <Text variant="subheading" color={isBusy ? 'muted' : 'foreground'}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

function useAnnouncement(message: string | null) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message !== null && isFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
}

interface ReachSummaryProps {
  reach: Reach;
  /** Shown under a count above zero. */
  hint: string;
}

export function ReachSummary({ reach, hint }: ReachSummaryProps) {
  const { t } = useTranslation(['requestForm', 'common']);
  const isOnline = useIsOnline();

  function describeReach(): ReachRowProps {
    const { result, isCurrent, error, retry } = reach;
    if (!isOnline) {
      return { title: t('reach.offlineTitle'), hint: t('reach.offlineHint'), tone: 'neutral' };
    }
    if (error) {
      const trailing = (
        <IconButton icon={RotateCw} label={t('common:actions.retry')} onPress={retry} />
      );
      const isRefused = error instanceof ApiError && error.status < 500;
      const reason = isRefused ? getErrorMessage(error) : t('reach.failedHint');
      return { title: t('reach.failed'), hint: reason, tone: 'danger', trailing };
    }
    if (!result || (!isCurrent && result.reach_count === 0)) {
      return { title: t('reach.counting'), hint, isBusy: true };
    }
    const { reach_count: count, includesStay } = result;
    const title = t(includesStay ? 'reach.reaches' : 'reach.inRange', {
      count,
      formattedCount: formatCount(count),
    });
    if (count > 0) return { title, hint, isBusy: !isCurrent };
    const noPlaceHint = t(includesStay ? 'reach.changeDatesHint' : 'reach.movePinHint');
    const canWiden = result.suggested_radius_km !== null;
    return { title, hint: canWiden ? t('reach.widenHint') : noPlaceHint, tone: 'warning' };
  }

  const row = describeReach();
  const isProblem = row.tone !== undefined;
  useAnnouncement(row.isBusy ? null : isProblem ? `${row.title}. ${row.hint}` : row.title);
  return <ReachRow {...row} />;
}

/** Applies the smallest radius that reaches a place. It renders only while the count is zero. */
export function WidenRadiusButton({ reach, className }: { reach: Reach; className?: string }) {
  const { t } = useTranslation('requestForm');
  const radiusKm = reach.isCurrent ? reach.result?.suggested_radius_km : null;
  if (!radiusKm) return null;
  return (
    <Button
      label={t('reach.widen', { distance: radiusKm })}
      variant="secondary"
      className={className}
      onPress={() => updateRequestDraft({ radiusKm })}
    />
  );
}
