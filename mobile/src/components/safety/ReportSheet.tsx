import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  FieldError,
  FormTextField,
  ListRow,
  OfflineNote,
  RadioMark,
  Sheet,
  Text,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { toast } from '@/lib/toast';
import { showFormError } from '@/services/error-messages';
import { type NewReport, useCreateReport } from '@/services/safety';

const REASONS = ['scam', 'abuse', 'misleading', 'unsafe', 'other'] as const;
const MAX_DETAILS_LENGTH = 1000;

export interface ReportSubject {
  type: NewReport['target_type'];
  id: string;
}

interface ReportFormProps {
  subject: ReportSubject;
  onClose: () => void;
}

function ReportForm({ subject, onClose }: ReportFormProps) {
  const { t } = useTranslation('safety');
  const isOnline = useIsOnline();
  const createReport = useCreateReport();
  const form = useForm({
    resolver: zodResolver(
      z.object({ reason: z.enum(REASONS, t('report.reasonRequired')), details: z.string() }),
    ),
    defaultValues: { details: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });

  const submitReport = form.handleSubmit((values) =>
    createReport.mutate(
      { ...values, target_type: subject.type, target_id: subject.id },
      {
        onSuccess: () => {
          toast.success(t('report.sent'));
          onClose();
        },
        onError: (error) => showFormError(error, form),
      },
    ),
  );

  return (
    <>
      <Text color="muted">{t('report.intro')}</Text>
      <View role="radiogroup" accessibilityLabel={t('report.reasonLabel')}>
        {REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={field.value === reason}
            title={t(`report.reasons.${reason}`)}
            trailing={<RadioMark checked={field.value === reason} />}
            onPress={() => field.onChange(reason)}
            className="min-h-11 px-0 py-2"
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        control={form.control}
        name="details"
        label={t('report.details')}
        hideLabel
        multiline
        maxLength={MAX_DETAILS_LENGTH}
        surface="inset"
      />
      <OfflineNote message={t('report.offline')} />
      <Button
        label={t('report.submit')}
        loading={createReport.isPending}
        disabled={!isOnline}
        onPress={() => submitReport()}
      />
    </>
  );
}

export function ReportSheet({
  visible,
  title,
  ...formProps
}: ReportFormProps & { visible: boolean; title: string }) {
  return (
    <Sheet visible={visible} onClose={formProps.onClose} title={title}>
      <ReportForm {...formProps} />
    </Sheet>
  );
}
