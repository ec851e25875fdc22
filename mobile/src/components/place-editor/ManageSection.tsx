import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { toast } from '@/lib/toast';
import { toastError } from '@/services/error-messages';
import { useDeletePlace, useDuplicatePlace, type OwnPlace } from '@/services/places';

import { MAX_NAME_LENGTH } from './place-form';

interface ManageSectionProps {
  place: OwnPlace;
  hasUnsavedChanges: boolean;
  onDeleted: () => void;
}

export function ManageSection({ place, hasUnsavedChanges, onDeleted }: ManageSectionProps) {
  const { t } = useTranslation(['places', 'common']);
  const [openSheet, setOpenSheet] = useState<'duplicate' | 'delete' | null>(null);
  const duplication = useDuplicatePlace(place.id);
  const deletion = useDeletePlace(place.id);
  const { name } = place;

  function duplicatePlace() {
    const copyName = t('manage.copyName', { name });
    duplication.mutate(copyName.length <= MAX_NAME_LENGTH ? copyName : name, {
      onSuccess: (duplicate) => {
        setOpenSheet(null);
        toast.success(t('manage.duplicated'));
        router.replace(`/places/${duplicate.id}`);
      },
      onError: toastError,
    });
  }

  function deletePlace() {
    deletion.mutate(undefined, {
      onSuccess: () => {
        setOpenSheet(null);
        toast.success(t('manage.deleted', { name }));
        onDeleted();
      },
      onError: toastError,
    });
  }

  return (
    <>
      <SectionHeader title={t('manage.title')} />
      <ListGroup>
        {!place.is_hidden && (
          <ListRow
            icon={Copy}
            title={t('manage.duplicate')}
            subtitle={t(hasUnsavedChanges ? 'manage.duplicateBlocked' : 'manage.duplicateHint')}
            disabled={hasUnsavedChanges}
            onPress={() => setOpenSheet('duplicate')}
          />
        )}
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('manage.delete')}
          subtitle={place.has_confirmed_booking ? t('manage.deleteBlocked') : undefined}
          disabled={place.has_confirmed_booking}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <ConfirmationSheet
        visible={openSheet === 'duplicate'}
        onClose={() => setOpenSheet(null)}
        title={t('manage.duplicateTitle')}
        message={t('manage.duplicateMessage')}
        confirmLabel={t('manage.duplicateConfirm')}
        offlineNote={t('manage.offline')}
        loading={duplication.isPending}
        onConfirm={duplicatePlace}
      />
      <ConfirmationSheet
        destructive
        visible={openSheet === 'delete'}
        onClose={() => setOpenSheet(null)}
        title={t('manage.deleteTitle', { name })}
        message={t('manage.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        offlineNote={t('manage.offline')}
        loading={deletion.isPending}
        onConfirm={deletePlace}
      />
    </>
  );
}
