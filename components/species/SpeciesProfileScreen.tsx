export function SpeciesProfileScreen(): null {
  return null;
}
