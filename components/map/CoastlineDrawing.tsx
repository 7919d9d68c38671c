import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
// A named import lets Metro's inline requires defer the data until the first drawing.
import {levels} from '../../assets/map/coastlines.json';
import type {Coordinates} from '../../models/location';
import type {Size} from '../../models/map-camera';
import {buildGraticulePath} from '../../models/map-scale';
import {buildLandPath} from '../../services/coastline-service';

/** Primitive props, so that `memo` compares them by value. */
type CoastlineDrawingProps = Coordinates & Size & {zoom: number};

/** The bundled land and a graticule on a transparent background. Makes no request. */
export const CoastlineDrawing = memo(function CoastlineDrawingContent({
  latitude,
  longitude,
  zoom,
  ...size
}: CoastlineDrawingProps): ReactElement {
  const {colors} = useTheme();
  const camera = {center: {latitude, longitude}, zoom};
  const landPath = buildLandPath(levels, camera, size);
  return (
    <Svg {...size}>
      <Path
        d={buildGraticulePath(camera, size)}
        fill="none"
        stroke={colors.mapCoast}
        strokeOpacity={0.25}
      />
      {/* The fill is drawn last to cover the strokes along tile edges. */}
      <Path
        d={landPath}
        fill="none"
        stroke={colors.mapCoast}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={landPath} fill={colors.mapLand} />
    </Svg>
  );
});
