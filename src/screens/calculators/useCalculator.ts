import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { Calculation, CalculatorType } from '@/logic/records/data';
import { useWorkspace } from '@/state/hooks';
import { useForm, useSavedItem } from '@/state/useForm';
import { frameText } from '@/wording/calculators';

export const openItem = ({ type, id }: Calculation) =>
  router.navigate({ pathname: `/${type}`, params: { id } });

/** Leaving a saved item drops its changes, with Undo, so that History always reopens what it lists. */
function useDropChangesOnLeaving(id: string | undefined) {
  const { contents, drafts, toasts } = useWorkspace();
  const navigation = useNavigation();
  useEffect(
    () => () => {
      const item = contents.getState().data.calculations.find((saved) => saved.id === id);
      const changes = item && drafts.store.getState()[item.id];
      // A screen that unmounts while it has the focus has crashed, and was not left.
      if (!changes || navigation.isFocused()) return;
      drafts.put(item.id, undefined);
      toasts.show({
        message: frameText.leftUnsaved(item.name),
        undo() {
          drafts.put(item.id, changes);
          openItem(item);
        },
      });
    },
    [id, navigation, contents, drafts, toasts],
  );
}

/** The form of the item that the route names, or else the calculator's new form. */
export function useCalculator<Type extends CalculatorType>(type: Type) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  useDropChangesOnLeaving(id);
  return useForm(type, useSavedItem(id));
}
