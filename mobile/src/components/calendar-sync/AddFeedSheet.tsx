import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmationSheet, FormTextField } from '@/components/ui';
import { showFormError } from '@/services/error-messages';
import { useAddFeed } from '@/services/place-calendar';

function createFeedSchema(invalidMessage: string) {
  return z.object({
    url: z
      .string()
      .trim()
      // Calendar apps share HTTPS feeds under the webcal scheme.
      .overwrite((url) => url.replace(/^webcals?:/i, 'https:'))
      .regex(/^https:\/\/\S+$/i, invalidMessage),
  });
}

interface AddFeedSheetProps {
  placeId: string;
  visible: boolean;
  onClose: () => void;
}

export function AddFeedSheet({ placeId, visible, onClose }: AddFeedSheetProps) {
  const { t } = useTranslation('places');
  const addition = useAddFeed(placeId);
  const form = useForm({
    resolver: zodResolver(createFeedSchema(t('sync.urlInvalid'))),
    defaultValues: { url: '' },
  });

  function addFeed(body: { url: string }) {
    addition.mutate(body, {
      onSuccess: () => {
        onClose();
        form.reset();
      },
      onError: (error) => showFormError(error, form),
    });
  }

  function submitForm() {
    void form.handleSubmit(addFeed)();
  }

  return (
    <ConfirmationSheet
      visible={visible}
      onClose={onClose}
      title={t('sync.add')}
      message={t('sync.addMessage')}
      confirmLabel={t('sync.connect')}
      offlineNote={t('sync.offline')}
      loading={addition.isPending}
      onConfirm={submitForm}
    >
      <FormTextField
        control={form.control}
        name="url"
        label={t('sync.url')}
        placeholder={t('sync.urlPlaceholder')}
        icon={Link}
        surface="inset"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </ConfirmationSheet>
  );
}
