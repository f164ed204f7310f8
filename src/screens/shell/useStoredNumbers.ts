import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { Formatter } from '@/logic/numbers/format';
import { type FieldRule, readForm } from '@/logic/numbers/formReader';
import type { DataChange, StoredData } from '@/logic/records/data';
import { useWorkspace } from '@/state/hooks';

interface Typing {
  text: string;
  /** The stored value before any typing, which stands while the text is invalid. */
  original: number;
  /** The stored values that this text explains. Any other came from elsewhere, such as a restore. */
  expected: number[];
}

/** Number fields that are stored as they are typed, with no Save button. */
export function useStoredNumbers(format: Formatter) {
  const { autosave, records } = useWorkspace();
  const [typings, setTypings] = useState<Record<string, Typing | undefined>>({});

  useFocusEffect(useCallback(() => () => void autosave.flush().then(() => setTypings({})), [autosave]));

  return function numberField(
    key: string,
    stored: number,
    rule: FieldRule,
    write: (value: number, data: StoredData) => DataChange,
  ) {
    const read = (text: string) => readForm(format, (reader) => reader.optional(key, key, text, rule));
    const typing = typings[key]?.expected.includes(stored) ? typings[key] : undefined;
    const value = typing?.text ?? format.optionalEntry(stored);
    const { inputs, marks } = read(value);

    function onChange(text: string) {
      const original = typing?.original ?? stored;
      const next = read(text).inputs ?? original;
      setTypings((all) => ({
        ...all,
        [key]: { text, original, expected: [...(typing?.expected ?? [stored]), next] },
      }));
      autosave.schedule(key, async () => {
        await records.change((data) => write(next, data));
        setTypings((all) =>
          all[key]?.text === text ? { ...all, [key]: { text, original, expected: [next] } } : all,
        );
      });
    }

    return { number: inputs, row: { value, mark: marks[key], onChange } };
  };
}
