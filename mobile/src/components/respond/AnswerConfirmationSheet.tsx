import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Info from 'lucide-react-native/icons/info';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationSheet, Divider, IconText, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { formatMoney } from '@/lib/money';
import type { InboxRequest } from '@/services/inbox';
import type { RequestSummary } from '@/services/requests';

import { groupAnswers, type DraftAnswer } from './answer-form';

const MAX_NAMED_PLACE_COUNT = 6;
const ACTION_COLORS = { accept: 'success', counter: 'info', pass: 'muted' } as const;

interface AnswerGroupRowProps {
  group: ReturnType<typeof groupAnswers>[number];
  request: RequestSummary;
}

function AnswerGroupRow({ group, request }: AnswerGroupRowProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const { action, nightlyMinor, placeNames } = group;
  const names = placeNames.slice(0, MAX_NAMED_PLACE_COUNT).join(', ');
  const unnamedCount = placeNames.length - MAX_NAMED_PLACE_COUNT;
  const hasLargeText = useHasLargeText();
  const priceClassName = hasLargeText ? undefined : 'text-right';
  return (
    <View accessible className={hasLargeText ? 'gap-1' : 'flex-row gap-3'}>
      <View className={hasLargeText ? undefined : 'flex-1'}>
        <Text variant="label" color={ACTION_COLORS[action]}>
          {t(`respond.actions.${action}`)}
        </Text>
        <Text variant="caption" color="muted">
          {unnamedCount > 0 ? t('confirm.morePlaces', { names, count: unnamedCount }) : names}
        </Text>
      </View>
      {action !== 'pass' && (
        <View className={hasLargeText ? undefined : 'max-w-[60%]'}>
          <Text variant="label" className={priceClassName}>
            {t('common:perNight', { amount: formatMoney(nightlyMinor, request) })}
          </Text>
          <Text variant="caption" color="muted" className={priceClassName}>
            {t('common:totalForNights', {
              amount: formatMoney(nightlyMinor * request.night_count, request),
              count: request.night_count,
            })}
          </Text>
        </View>
      )}
    </View>
  );
}

interface AnswerConfirmationSheetProps {
  entry: InboxRequest;
  /** The sheet is open while this has an answer. */
  answers: DraftAnswer[];
  loading: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function AnswerConfirmationSheet({
  entry,
  answers,
  ...sheetProps
}: AnswerConfirmationSheetProps) {
  const { t } = useTranslation('inbox');
  const count = answers.length;
  const offerCount = answers.filter(({ action }) => action !== 'pass').length;
  return (
    <ConfirmationSheet
      {...sheetProps}
      visible={count > 0}
      title={t('confirm.title', { count })}
      confirmLabel={t('confirm.send', { count })}
      offlineNote={t('offline')}
    >
      <View className="gap-3 rounded-input bg-inset p-4">
        {groupAnswers(answers).map((group, index) => (
          <Fragment key={`${group.action}:${group.nightlyMinor}`}>
            {index > 0 && <Divider />}
            <AnswerGroupRow group={group} request={entry.request} />
          </Fragment>
        ))}
      </View>
      <IconText variant="body" icon={Info} text={t('confirm.final')} />
      {offerCount > 0 && (
        <IconText
          variant="body"
          icon={CalendarCheck}
          text={t('confirm.noHold', { count: offerCount, name: entry.traveller.display_name })}
        />
      )}
    </ConfirmationSheet>
  );
}
