export function StatisticsScreen(): null {
  return null;
}
