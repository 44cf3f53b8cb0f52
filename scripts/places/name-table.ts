export type TableEntry = Readonly<{ scope: string; subject: string; names: readonly string[] }>;

/** Reads lines of the form `scope subject: name, name; subject: name`. */
export function nameTable(text: string): TableEntry[] {
  return text
    .trim()
    .split('\n')
    .flatMap((line) => {
      const scope = line.slice(0, line.indexOf(' '));
      const entries = line.slice(scope.length + 1).split('; ');
      return entries.map((entry) => {
        const [subject, names] = entry.split(': ');
        if (!subject || !names) throw new Error(`"${entry}" should read "subject: name, name".`);
        return { scope, subject, names: names.split(', ') };
      });
    });
}
