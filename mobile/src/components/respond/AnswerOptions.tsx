import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionCard } from '@/components/ui';
import { formatMoney } from '@/lib/money';

import { CounterField } from './CounterField';
import { useAnswerChoice, type AnswerFieldProps } from './use-answer-choice';

/** The three answers, for a request that reached one place. */
export function AnswerOptions(props: AnswerFieldProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const { request } = props;
  const { chosenAction, chooseAction } = useAnswerChoice(props);
  return (
    <View role="radiogroup" accessibilityLabel={t('respond.send.none')} className="gap-3">
      <OptionCard
        icon={Check}
        title={t('respond.accept', { amount: formatMoney(request.budget_minor, request) })}
        subtitle={t('common:totalForNights', {
          amount: formatMoney(request.total_minor, request),
          count: request.night_count,
        })}
        selected={chosenAction === 'accept'}
        onPress={() => chooseAction('accept')}
      />
      <OptionCard
        icon={ArrowLeftRight}
        title={t('respond.actions.counter')}
        subtitle={t('respond.counterHint')}
        selected={chosenAction === 'counter'}
        onPress={() => chooseAction('counter')}
      >
        <CounterField {...props} label={t('respond.counterPrice')} />
      </OptionCard>
      <OptionCard
        icon={X}
        title={t('respond.actions.pass')}
        subtitle={t('respond.passHint')}
        selected={chosenAction === 'pass'}
        onPress={() => chooseAction('pass')}
      />
    </View>
  );
}
