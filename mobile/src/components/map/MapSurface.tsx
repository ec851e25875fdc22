import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import type { InteractiveMapProps, MapInsets } from '@/adapters/map/types';
import { Badge, Chip } from '@/components/ui';
import { normalizeCoordinate } from '@/lib/geo';
import { spacing } from '@/theme';

import { GridMap } from './grid/GridMap';
import { useTileStatus } from './use-tile-status';
import { NO_INSETS } from './viewport';

interface MapSurfaceProps extends Omit<InteractiveMapProps, 'insets'> {
  insets?: MapInsets;
  className?: string;
}

/** An interactive map. The grid map takes over when tiles fail. */
export function MapSurface({
  insets = NO_INSETS,
  className = 'flex-1',
  onPinChange,
  ...props
}: MapSurfaceProps) {
  const { t } = useTranslation('map');
  const { InteractiveMap } = useAdapters().map;
  const tiles = useTileStatus();
  const mapProps: InteractiveMapProps = {
    ...props,
    insets,
    onPinChange: onPinChange && ((coordinate) => onPinChange(normalizeCoordinate(coordinate))),
  };

  return (
    <View className={`overflow-hidden bg-map-land ${className}`}>
      {tiles.hasFailed ? (
        <>
          <GridMap {...mapProps} />
          <View className="absolute left-5" style={{ top: insets.top + spacing.rowGap }}>
            {tiles.canRetry ? (
              <Chip icon={RotateCw} label={t('reloadTiles')} onPress={tiles.retry} />
            ) : (
              <Badge label={t('tilesUnavailable')} tone="warning" />
            )}
          </View>
        </>
      ) : (
        <InteractiveMap {...mapProps} onTilesLoaded={tiles.markLoaded} />
      )}
    </View>
  );
}
