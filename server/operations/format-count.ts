/** Formats a count with a noun whose plural is regular, such as `1,200 photos`. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
