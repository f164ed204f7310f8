import { createContext, useContext, useEffect, useRef } from 'react';
import type { TextInput, View } from 'react-native';

export const measureSpan = (view: View | TextInput) =>
  new Promise<{ top: number; bottom: number }>((resolve) => {
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });

/** The fields of one form, so that Next can go to whichever is below the focused one. */
export function createFieldChain() {
  const fields = new Set<TextInput>();
  const focusListeners = new Set<() => void>();
  const focused = () => [...fields].find((field) => field.isFocused());

  async function step(direction: 1 | -1) {
    const current = focused();
    const placed = await Promise.all(
      [...fields].map(async (field) => ({ field, ...(await measureSpan(field)) })),
    );
    const ordered = placed.sort((a, b) => a.top - b.top).map(({ field }) => field);
    const next = current && ordered[ordered.indexOf(current) + direction];
    if (next) next.focus();
    else current?.blur();
  }

  return { fields, focusListeners, focused, step };
}

export const FieldChainContext = createContext(createFieldChain());

/** Props that enrol a TextInput in the surrounding form. */
export function useChainedField() {
  const chain = useContext(FieldChainContext);
  const ref = useRef<TextInput>(null);

  useEffect(() => {
    const field = ref.current;
    if (!field) return;
    chain.fields.add(field);
    return () => void chain.fields.delete(field);
  }, [chain]);

  return {
    ref,
    onFocus: () => chain.focusListeners.forEach((listener) => listener()),
    onSubmitEditing: () => chain.step(1),
    // Phones read submitBehavior, and the browser build still reads blurOnSubmit.
    submitBehavior: 'submit',
    blurOnSubmit: false,
  } as const;
}
