import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../models/location';
import {useFormatters} from '../generic/use-formatters';

type CoordinateFormatter = (
  coordinates: Coordinates,
  decimalCount: number,
) => string;

/** Returns a function that formats a position as `17.54° South, 149.83° West`. */
export function useCoordinateFormatter(): CoordinateFormatter {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return ({latitude, longitude}, decimalCount) => {
    const formatAngle = (degrees: number, hemisphere: string): string =>
      `${formatNumber(Math.abs(degrees), decimalCount)}°\u00A0${hemisphere}`;
    return [
      formatAngle(latitude, t(`map.hemispheres.${latitude < 0 ? 'S' : 'N'}`)),
      formatAngle(longitude, t(`map.hemispheres.${longitude < 0 ? 'W' : 'E'}`)),
    ].join(', ');
  };
}
