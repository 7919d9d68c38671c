export function FindNestScreen(): null {
  return null;
}
