export function ObservationListScreen(): null {
  return null;
}
