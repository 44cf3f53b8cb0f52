/** One way to understand a query: a folded name, and the words that say where it is. */
export type Reading = Readonly<{ name: string; qualifier: readonly string[] }>;

/** Every split of the words into a name and a qualifier, in either order. */
export function qualifiedReadings(words: readonly string[]): Reading[] {
  return words.slice(1).flatMap((_, gap) => {
    const head = words.slice(0, gap + 1);
    const tail = words.slice(gap + 1);
    return [
      { name: head.join(''), qualifier: tail },
      { name: tail.join(''), qualifier: head },
    ];
  });
}

/** The same for a name and a qualifier with no space between them: "부산중구". */
export function fusedReadings(key: string): Reading[] {
  return qualifiedReadings([...key]).map(({ name, qualifier }) => ({
    name,
    qualifier: [qualifier.join('')],
  }));
}
