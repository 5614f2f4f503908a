export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

const MOST_NAMED = 10;

/** "Bread, Cake and 3 more". */
export function namesText(names: readonly string[]): string {
  const parts = names.slice(0, MOST_NAMED);
  if (names.length > MOST_NAMED) parts.push(`${names.length - MOST_NAMED} more`);
  const last = parts.pop() ?? '';
  return parts.length > 0 ? `${parts.join(', ')} and ${last}` : last;
}

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
