/** "Amara Okafor" becomes "A. Okafor". */
export function abbreviateName(name: string): string {
  return name.replace(/^(\S)\S*\s+/u, '$1. ');
}
