export function SpeciesListScreen(): null {
  return null;
}
