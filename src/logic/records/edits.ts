import { unlinkFrom } from '../recipes/links';
import { type DataChange, MOST_SIMULATED_ITEMS, type Simulation, type StoredData } from './data';

interface Identified {
  id: string;
}

/** Replaces the records that the list already has, and puts new ones first. */
export function putRecords<Entry extends Identified>(list: Entry[], records: Entry[]): Entry[] {
  const incoming = new Map(records.map((record) => [record.id, record]));
  const known = new Set(list.map(({ id }) => id));
  return [
    ...records.filter(({ id }) => !known.has(id)),
    ...list.map((record) => incoming.get(record.id) ?? record),
  ];
}

export const amendRecord = <Entry extends Identified>(
  list: Entry[],
  id: string,
  amend: (entry: Entry) => Entry,
) => list.map((record) => (record.id === id ? amend(record) : record));

export const dropRecord = <Entry extends Identified>(list: Entry[], id: string) =>
  list.filter((record) => record.id !== id);

export function keepSimulated(simulation: Simulation, calculations: Identified[]): Simulation {
  const items = simulation.items.filter(({ calculationId }) =>
    calculations.some(({ id }) => id === calculationId),
  );
  return items.length === simulation.items.length ? simulation : { ...simulation, items };
}

export function dropCalculation(data: StoredData, id: string): DataChange {
  const calculations = unlinkFrom(dropRecord(data.calculations, id), id);
  return { calculations, simulation: keepSimulated(data.simulation, calculations) };
}

export const dropIngredient = (data: StoredData, id: string): DataChange => ({
  ingredients: dropRecord(data.ingredients, id),
  calculations: unlinkFrom(data.calculations, id),
});

function revertFields<Entry extends object>(current: Entry, before: Entry, after: Entry): Entry {
  if (before === after) return current;
  if (current === after) return before;
  const reverted = { ...current };
  for (const field of Object.keys({ ...before, ...after }) as (keyof Entry)[]) {
    if (JSON.stringify(current[field]) === JSON.stringify(after[field])) reverted[field] = before[field];
  }
  return reverted;
}

function revertList<Entry extends object>(
  current: Entry[],
  before: Entry[],
  after: Entry[],
  idOf: (entry: Entry) => string,
) {
  if (before === after) return current;
  const index = (list: Entry[]) => new Map(list.map((entry) => [idOf(entry), entry]));
  const [was, became, present] = [index(before), index(after), index(current)];
  const reverted = current.flatMap((entry) => {
    const [old, changed] = [was.get(idOf(entry)), became.get(idOf(entry))];
    if (!changed) return [entry];
    return old ? [revertFields(entry, old, changed)] : [];
  });
  before.forEach((entry, at) => {
    if (!became.has(idOf(entry)) && !present.has(idOf(entry))) reverted.splice(at, 0, entry);
  });
  return reverted;
}

/** Takes back one change, and leaves alone whatever else was done since. */
export function revertChange(current: StoredData, before: StoredData, after: StoredData): DataChange {
  const byId = ({ id }: Identified) => id;
  const simulation = revertFields(current.simulation, before.simulation, after.simulation);
  const items = revertList(
    current.simulation.items,
    before.simulation.items,
    after.simulation.items,
    (item) => item.calculationId,
  );
  return {
    calculations: revertList(current.calculations, before.calculations, after.calculations, byId),
    profiles: revertList(current.profiles, before.profiles, after.profiles, byId),
    ingredients: revertList(current.ingredients, before.ingredients, after.ingredients, byId),
    simulation:
      items === simulation.items
        ? simulation
        : { ...simulation, items: items.slice(0, MOST_SIMULATED_ITEMS) },
  };
}
