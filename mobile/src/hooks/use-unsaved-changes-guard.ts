import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before the screen closes while `isDirty`. Spread `sheetProps` on a `ConfirmationSheet`,
 * and call `allowLeave` before navigating away after a save.
 */
export function useUnsavedChangesGuard(isDirty: boolean) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function allowLeave() {
    isLeaveAllowed.current = true;
  }

  const sheetProps = {
    visible: blockedAction !== null,
    title: t('unsavedChanges.title'),
    message: t('unsavedChanges.message'),
    confirmLabel: t('unsavedChanges.discard'),
    cancelLabel: t('unsavedChanges.keepEditing'),
    destructive: true,
    onConfirm: discardChanges,
    onClose: () => setBlockedAction(null),
  };
  return { sheetProps, allowLeave };
}
