import { zodResolver } from '@hookform/resolvers/zod';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormMoneyField, ListRow, OfflineNote, Sheet, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { type Currency, formatMoney, formatMoneyInput, parseMoney } from '@/lib/money';
import {
  type NotificationPreferences,
  useUpdateNotificationPreferences,
} from '@/services/notification-preferences';

/** An empty field and zero both mean no minimum. */
function createMinimumBudgetSchema(currency: Currency) {
  return z.object({
    amount: z.string().transform((text, context) => {
      if (text.trim() === '') return null;
      const result = parseMoney(text, currency);
      if (result.ok) return result.amountMinor || null;
      context.addIssue(result.message);
      return z.NEVER;
    }),
  });
}

interface MinimumBudgetFormProps {
  preferences: NotificationPreferences;
  onSaved: () => void;
}

function MinimumBudgetForm({ preferences, onSaved }: MinimumBudgetFormProps) {
  const { t } = useTranslation(['notifications', 'common']);
  const isOnline = useIsOnline();
  const { mutate, isPending } = useUpdateNotificationPreferences();
  const savedMinor = preferences.minimum_budget_minor;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createMinimumBudgetSchema(preferences)),
    defaultValues: { amount: savedMinor ? formatMoneyInput(savedMinor, preferences) : '' },
  });

  const submit = handleSubmit(({ amount }) =>
    mutate({ minimum_budget_minor: amount }, { onSuccess: onSaved }),
  );

  return (
    <>
      <Text color="muted">
        {t('settings.minimumBudget.explanation', { currency: preferences.currency })}
      </Text>
      <FormMoneyField
        control={control}
        name="amount"
        label={t('settings.minimumBudget.field')}
        hint={t('settings.minimumBudget.hint')}
        currency={preferences}
      />
      <OfflineNote message={t('settings.offline')} />
      <Button
        label={t('common:actions.save')}
        loading={isPending}
        disabled={!isOnline}
        onPress={() => submit()}
      />
    </>
  );
}

interface MinimumBudgetRowProps {
  preferences: NotificationPreferences;
  disabled: boolean;
}

export function MinimumBudgetRow({ preferences, disabled }: MinimumBudgetRowProps) {
  const { t } = useTranslation('notifications');
  const [isEditing, setIsEditing] = useState(false);
  const minimumMinor = preferences.minimum_budget_minor;
  const title = t('settings.minimumBudget.title');

  return (
    <>
      <ListRow
        icon={Banknote}
        title={title}
        subtitle={
          minimumMinor
            ? t('settings.minimumBudget.from', { amount: formatMoney(minimumMinor, preferences) })
            : t('settings.minimumBudget.none')
        }
        onPress={() => setIsEditing(true)}
        disabled={disabled}
      />
      <Sheet visible={isEditing} onClose={() => setIsEditing(false)} title={title}>
        <MinimumBudgetForm preferences={preferences} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
