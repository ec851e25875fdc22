import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, IconButton, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatWeekdayDate, formatWeekdayRange } from '@/lib/dates';
import { toast } from '@/lib/toast';
import { toastError } from '@/services/error-messages';
import { useUpdateBlockedDates } from '@/services/place-calendar';
import { haptics } from '@/theme';

import type { NightSelection } from './nights';

interface SelectionBarProps {
  placeId: string;
  selection: NightSelection;
  onClear: () => void;
}

function listHintNames({ blockableNights, hasBookedNight, hasImportedNight }: NightSelection) {
  const hints = [
    { name: 'blockHint', applies: blockableNights.length > 0 },
    { name: 'bookedHint', applies: hasBookedNight },
    { name: 'importedHint', applies: hasImportedNight },
  ] as const;
  return hints.filter(({ applies }) => applies).map(({ name }) => name);
}

export function SelectionBar({ placeId, selection, onClear }: SelectionBarProps) {
  const { t } = useTranslation('places');
  const isOnline = useIsOnline();
  const blocking = useUpdateBlockedDates(placeId);
  const freeing = useUpdateBlockedDates(placeId);
  const { nights, blockableNights, freeableNights } = selection;
  const firstNight = nights[0];
  const lastNight = nights.at(-1);
  const canBlock = blockableNights.length > 0;

  function getCallbacks(successMessage: string) {
    return {
      onError: toastError,
      onSuccess: () => {
        haptics.success();
        toast.success(successMessage);
        onClear();
      },
    };
  }

  function blockNights() {
    const message = t('calendar.blocked', { count: blockableNights.length });
    blocking.mutate({ dates_to_block: blockableNights }, getCallbacks(message));
  }

  function freeNights() {
    const message = t('calendar.freed', { count: freeableNights.length });
    freeing.mutate({ dates_to_unblock: freeableNights }, getCallbacks(message));
  }

  if (!firstNight || !lastNight) {
    return <ActionBar note={t('calendar.hint')} offlineNote={t('calendar.offline')} />;
  }
  return (
    <ActionBar offlineNote={t('calendar.offline')}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="subheading">
            {firstNight === lastNight
              ? formatWeekdayDate(firstNight)
              : formatWeekdayRange(firstNight, lastNight)}
          </Text>
          {listHintNames(selection).map((name) => (
            <Text key={name} variant="caption" color="muted">
              {t(`calendar.${name}`)}
            </Text>
          ))}
        </View>
        <IconButton icon={X} label={t('calendar.clear')} onPress={onClear} />
      </View>
      {(canBlock || freeableNights.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {freeableNights.length > 0 && (
            <Button
              variant={canBlock ? 'secondary' : 'primary'}
              label={t('calendar.free', { count: freeableNights.length })}
              className="grow px-3"
              loading={freeing.isPending}
              disabled={!isOnline || blocking.isPending}
              onPress={freeNights}
            />
          )}
          {canBlock && (
            <Button
              label={t('calendar.block', { count: blockableNights.length })}
              className="grow px-3"
              loading={blocking.isPending}
              disabled={!isOnline || freeing.isPending}
              onPress={blockNights}
            />
          )}
        </View>
      )}
    </ActionBar>
  );
}
