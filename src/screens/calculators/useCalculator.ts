import { router, useLocalSearchParams } from 'expo-router';
import type { Calculation, CalculatorType } from '@/logic/records/data';
import { useForm, useSavedItem } from '@/state/useForm';

export const openItem = ({ type, id }: Calculation) =>
  router.navigate({ pathname: `/${type}`, params: { id } });

/** The form of the item that the route names, or else the calculator's new form. */
export function useCalculator<Type extends CalculatorType>(type: Type) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return useForm(type, useSavedItem(id));
}
