import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';

import { Button } from './Button';
import { Notice } from './Notice';
import { OfflineNote } from './OfflineNote';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** States the consequence of confirming. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  loading?: boolean;
  disabled?: boolean;
  destructive?: boolean;
  error?: string;
  /** While offline, disables the confirm button and gives this as the reason. */
  offlineNote?: string;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  loading,
  disabled = false,
  destructive = false,
  error,
  offlineNote,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation('common');
  const isBlockedOffline = !useIsOnline() && Boolean(offlineNote);
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {error ? <Notice tone="danger" message={error} className="mb-1" /> : null}
          <OfflineNote message={offlineNote} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            disabled={disabled || isBlockedOffline}
            onPress={() => onConfirm()}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => sheetProps.onClose()}
          />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
