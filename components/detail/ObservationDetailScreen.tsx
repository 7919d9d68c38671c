export function ObservationDetailScreen(): null {
  return null;
}
