import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, IconButton } from '@/components/ui';
import type { Coordinate } from '@/lib/geo';

import { useLocateDevice } from './use-locate-device';

interface MyLocationButtonProps {
  onLocate: (coordinate: Coordinate) => void;
  /** Shows the label beside the icon, for a map that has no pin yet. */
  showLabel?: boolean;
}

export function MyLocationButton({ onLocate, showLabel = false }: MyLocationButtonProps) {
  const { t } = useTranslation('map');
  const { locate, isLocating, sheetProps } = useLocateDevice(onLocate);
  const buttonProps = {
    icon: LocateFixed,
    label: t('location.useMine'),
    loading: isLocating,
    onPress: locate,
  };
  return (
    <>
      {showLabel ? (
        <Button {...buttonProps} variant="secondary" size="medium" className="bg-card" />
      ) : (
        <IconButton {...buttonProps} />
      )}
      <ConfirmationSheet {...sheetProps} />
    </>
  );
}
