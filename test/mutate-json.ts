import fc from 'fast-check';

const ODD_VALUES = [undefined, null, '', '-', 'NaN', -999, 1e308, -1, true, [], {}, '99999999'];

function pathsIn(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...pathsIn(value[key], [...path, key]),
  ]);
}

/** Damaged copies of a JSON text: cut short, spliced, or with values swapped for odd ones. */
export function mutationsOf(text: string): fc.Arbitrary<string> {
  const paths = pathsIn(JSON.parse(text));
  const position = fc.nat(text.length - 1);
  const swap = fc.tuple(
    fc.nat(paths.length - 1),
    fc.oneof(fc.constantFrom(...ODD_VALUES), fc.jsonValue({ maxDepth: 1 })),
  );
  const swapped = fc.array(swap, { minLength: 1, maxLength: 8 }).map((swaps) => {
    const root = JSON.parse(text);
    // Later paths first, so that no swap removes the parent of the next.
    for (const [index, value] of [...swaps].sort((a, b) => b[0] - a[0])) {
      const path = paths[index];
      path.slice(0, -1).reduce((node, key) => node[key], root)[path.at(-1)] = value;
    }
    return JSON.stringify(root);
  });
  return fc.oneof(
    { weight: 4, arbitrary: swapped },
    position.map((end) => text.slice(0, end)),
    fc.tuple(position, position).map(([a, b]) => text.slice(0, a) + text.slice(b)),
  );
}
