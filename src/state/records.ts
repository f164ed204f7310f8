import type { Commit } from '@/db/database';
import type {
  Calculation,
  DataChange,
  Ingredient,
  PlatformProfile,
  StoredData,
  UserSettings,
} from '@/logic/records/data';
import {
  amendRecord,
  dropCalculation,
  dropIngredient,
  dropRecord,
  revertChange,
} from '@/logic/records/edits';
import { commonText } from '@/wording/common';
import { simulationText } from '@/wording/pro';
import { ingredientText } from '@/wording/recipes';
import type { Toast, Toasts } from './toasts';

type Edit = (data: StoredData) => DataChange;

/** Why a change was refused, or null once it is stored. */
export type Refusal = Promise<string | null>;

export function createRecords(commit: Commit, toasts: Toasts) {
  /** For sheets, which show a refusal themselves and stay open. */
  async function attempt(edit: Edit): Refusal {
    const result = await commit(edit);
    return 'problem' in result ? result.problem : null;
  }

  async function orComplain(refusal: Refusal): Promise<boolean> {
    const problem = await refusal;
    if (problem) toasts.fail(problem);
    return !problem;
  }

  const change = (edit: Edit) => orComplain(attempt(edit));

  async function attemptWithUndo(
    edit: Edit,
    announce: (before: StoredData, after: StoredData) => Toast,
  ): Refusal {
    const result = await commit(edit);
    if ('problem' in result) return result.problem;
    const undo = () => change((current) => revertChange(current, result.before, result.after));
    toasts.show({ ...announce(result.before, result.after), undo });
    return null;
  }

  const amend =
    (id: string, fields: (item: Calculation) => Partial<Pick<Calculation, 'name' | 'favorite'>>): Edit =>
    ({ calculations }) => ({
      calculations: amendRecord(calculations, id, (item) => ({ ...item, ...fields(item) })),
    });

  return {
    attempt,
    attemptWithUndo,
    orComplain,
    change,
    changeSettings: (fields: Partial<UserSettings>) =>
      change(({ settings }) => ({ settings: { ...settings, ...fields } })),
    rename: (id: string, name: string) => attempt(amend(id, () => ({ name }))),
    toggleFrequent: (id: string) => change(amend(id, (item) => ({ favorite: !item.favorite }))),

    deleteCalculation: ({ id, name }: Calculation) =>
      orComplain(
        attemptWithUndo(
          (data) => dropCalculation(data, id),
          (before, after) => ({
            message: commonText.deleted(name),
            detail: before.simulation === after.simulation ? undefined : simulationText.dropped,
          }),
        ),
      ),

    deleteProfile: ({ id, name }: PlatformProfile) =>
      attemptWithUndo(
        ({ profiles }) => ({ profiles: dropRecord(profiles, id) }),
        () => ({ message: commonText.deleted(name) }),
      ),

    deleteIngredient: ({ id, name }: Ingredient, users: number) =>
      attemptWithUndo(
        (data) => dropIngredient(data, id),
        () => ({
          message: commonText.deleted(name),
          detail: users ? ingredientText.unlinked(users) : undefined,
        }),
      ),
  };
}
