import type { StaticMapProps } from '@/adapters/map/types';

import { fitCamera, NO_INSETS } from '../viewport';
import { FrameMeasurer } from './FrameMeasurer';
import { GridCanvas, type BackdropOption } from './GridCanvas';

export function StaticGridMap({ camera, radiusKm, Backdrop }: StaticMapProps & BackdropOption) {
  return (
    <FrameMeasurer>
      {(size) => {
        const frame = { ...size, insets: NO_INSETS };
        return (
          <GridCanvas
            viewport={{ ...frame, ...fitCamera(camera, frame) }}
            circleCenter={camera.center}
            radiusKm={radiusKm}
            Backdrop={Backdrop}
          />
        );
      }}
    </FrameMeasurer>
  );
}
