import { useState } from 'react';
import { Button } from '@/components/layout/Buttons';
import { CardList } from '@/components/layout/CardList';
import type { SheetProps } from '@/components/layout/Sheet';
import { Words } from '@/components/layout/Words';
import { now } from '@/logic/dates';
import type { Formatter } from '@/logic/numbers/format';
import { loopProblem, sourcesOf } from '@/logic/recipes/links';
import {
  type Impact,
  impactsOf,
  type PriceSource,
  reprice,
  repricingChange,
} from '@/logic/recipes/repricing';
import { useWorkspace } from '@/state/hooks';
import type { Submission } from '@/state/useSubmit';
import { repricingText as text } from '@/wording/recipes';
import { ImpactRow } from './ImpactRow';

interface Review {
  source: PriceSource;
  impacts: Impact[];
  skipped: ReadonlySet<string>;
  /** Not skipped, and not cut off by a skipped recipe either. */
  updating: ReadonlySet<string>;
}

/**
 * Saves an ingredient or a recipe, first previewing whatever follows its price. The preview comes as props
 * for the caller's own sheet, because iOS cannot present one modal while it dismisses another.
 */
export function useRepricing(
  format: Formatter,
  { problem, setProblem, submit }: Submission,
  onSaved: (id: string) => void,
) {
  const { contents, records } = useWorkspace();
  const [review, setReview] = useState<Review | null>(null);
  const { decimals } = format;
  const savedItems = () => contents.getState().data.calculations;

  function commit({ source, skipped, updating }: Review) {
    void submit(
      () =>
        records.attemptWithUndo(
          (data) => repricingChange(data, { source, skipped, decimals, updatedAt: now() }),
          () => ({ message: text.done(source.name, updating.size) }),
        ),
      () => onSaved(source.id),
    );
  }

  function begin(source: PriceSource) {
    const loop = 'inputs' in source ? loopProblem(savedItems(), source, sourcesOf(source)) : null;
    setProblem(loop);
    if (loop) return;
    const impacts = impactsOf(reprice(savedItems(), source, decimals), decimals);
    const whole = {
      source,
      impacts,
      skipped: new Set<string>(),
      updating: new Set(impacts.map(({ item }) => item.id)),
    };
    if (impacts.length > 0) setReview(whole);
    else commit(whole);
  }

  function toggle(current: Review, id: string) {
    const skipped = new Set(current.skipped);
    if (!skipped.delete(id)) skipped.add(id);
    const repriced = reprice(savedItems(), current.source, decimals, skipped);
    const fresh = new Map(impactsOf(repriced, decimals).map((impact) => [impact.item.id, impact]));
    // The rows keep their places, so that none moves under the finger.
    const impacts = current.impacts.map((impact) => fresh.get(impact.item.id) ?? impact);
    setReview({ ...current, impacts, skipped, updating: new Set(fresh.keys()) });
  }

  const sheet: SheetProps | null = review && {
    title: text.title,
    problem,
    holdsList: true,
    onClose: () => setReview(null),
    footer: (
      <Button kind="filled" label={text.confirm(review.updating.size)} onPress={() => commit(review)} />
    ),
    children: (
      <CardList
        entries={review.impacts}
        header={
          <Words size="body" ink="secondary">
            {text.intro(review.source.name, review.impacts.length)}
          </Words>
        }
        renderRow={(impact) => (
          <ImpactRow
            impact={impact}
            format={format}
            checked={!review.skipped.has(impact.item.id)}
            changes={review.updating.has(impact.item.id)}
            onToggle={() => toggle(review, impact.item.id)}
          />
        )}
      />
    ),
  };
  return { begin, review: sheet };
}
