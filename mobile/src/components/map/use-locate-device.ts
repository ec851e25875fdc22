import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import type { LocationPermission } from '@/adapters/location/types';
import { normalizeCoordinate, type Coordinate } from '@/lib/geo';
import { toast } from '@/lib/toast';
import { withTimeout } from '@/lib/with-timeout';

const LOCATE_TIMEOUT_MS = 15_000;

/** Drives "my location": an explanation comes before the system prompt, and Settings after it. */
export function useLocateDevice(onLocate: (coordinate: Coordinate) => void) {
  const { t } = useTranslation('map');
  const { location } = useAdapters();
  const [permission, setPermission] = useState<LocationPermission>('requestable');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isLocating, setIsLocating] = useState(false);

  function reportFailure() {
    toast.error(t('location.failed'));
  }

  async function readCoordinate() {
    setIsLocating(true);
    await withTimeout(location.getCoordinate(), LOCATE_TIMEOUT_MS).then(
      (coordinate) => onLocate(normalizeCoordinate(coordinate)),
      reportFailure,
    );
    setIsLocating(false);
  }

  async function handlePermission(currentPermission: LocationPermission) {
    setIsSheetVisible(currentPermission !== 'granted');
    if (currentPermission === 'granted') await readCoordinate();
    else setPermission(currentPermission);
  }

  function openSettings() {
    setIsSheetVisible(false);
    location.openSettings().catch(reportFailure);
  }

  function requestPermission() {
    location
      .requestPermission()
      // Android may ask again after one denial, but the user has just said no.
      .then((result) => handlePermission(result === 'granted' ? result : 'blocked'), reportFailure);
  }

  const isBlocked = permission === 'blocked';
  return {
    isLocating,
    locate: () => void location.getPermission().then(handlePermission, reportFailure),
    sheetProps: {
      visible: isSheetVisible,
      title: t(isBlocked ? 'location.blockedTitle' : 'location.explanationTitle'),
      message: t(isBlocked ? 'location.blocked' : 'location.explanation'),
      confirmLabel: t(isBlocked ? 'location.openSettings' : 'location.allow'),
      cancelLabel: t('location.notNow'),
      onConfirm: isBlocked ? openSettings : requestPermission,
      onClose: () => setIsSheetVisible(false),
    },
  };
}
