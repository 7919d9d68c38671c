export function ObservationMapScreen(): null {
  return null;
}
