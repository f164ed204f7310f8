// Letters whose accent Unicode does not split off.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

const simplify = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđæœıς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

const simplified = new WeakMap<object, string>();

/** The entries whose name holds every word of the query, whatever the case and accents. */
export function searchByName<Entry extends { name: string }>(entries: Entry[], query: string): Entry[] {
  const words = simplify(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const name = simplified.get(entry) ?? simplify(entry.name);
    simplified.set(entry, name);
    return words.every((word) => name.includes(word));
  });
}

export function sortByName<Entry extends { name: string }>(entries: Entry[]): Entry[] {
  const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
  return [...entries].sort((a, b) => collator.compare(a.name, b.name));
}
