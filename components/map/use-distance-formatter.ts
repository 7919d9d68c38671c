import {useFormatters} from '../generic/use-formatters';

/** Returns a function that formats metres as `250 m`, `1.5 km` or `12 km`. */
export function useDistanceFormatter(): (distanceM: number) => string {
  const {formatNumber} = useFormatters();
  return distanceM => {
    if (Math.round(distanceM) < 1000) {
      return `${formatNumber(distanceM, 0)}\u00A0m`;
    }
    const stepM = distanceM < 10_000 ? 100 : 1000;
    return `${formatNumber((Math.round(distanceM / stepM) * stepM) / 1000)}\u00A0km`;
  };
}
