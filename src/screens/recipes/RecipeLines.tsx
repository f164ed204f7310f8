import { memo, useState } from 'react';
import { View } from 'react-native';
import { Card, useCardStyles } from '@/components/layout/Card';
import { Icon } from '@/components/layout/Icon';
import { RowTitle } from '@/components/layout/RowTitle';
import { Tap } from '@/components/layout/Tap';
import { Words } from '@/components/layout/Words';
import { percentOf } from '@/logic/numbers/exact';
import { type Formatter, NO_FIGURE } from '@/logic/numbers/format';
import { readForm } from '@/logic/numbers/formReader';
import { costRecipe } from '@/logic/recipes/costing';
import { readLine } from '@/logic/recipes/lineForm';
import type { LineForm } from '@/logic/records/forms';
import type { RecipeInputs } from '@/logic/records/inputs';
import { type CalculatorFormStore, useFormSnapshot } from '@/state/useForm';
import { recipeText } from '@/wording/recipes';
import { LineFields, type LineFieldsProps } from './LineFields';

/** A longer recipe opens with its lines collapsed, because mounting hundreds of inputs takes seconds. */
const MAX_EXPANDED_LINE_COUNT = 10;

const joinTexts = (texts: (string | null | undefined)[]) => texts.filter(Boolean).join(' · ');

function isLineComplete(line: LineForm, position: number, format: Formatter): boolean {
  const { inputs } = readForm(format, (reader) => readLine(line, position, reader));
  return inputs !== null && line.unitPrice.trim() !== '';
}

interface RecipeLineProps extends LineFieldsProps {
  costText?: string;
  defaultExpanded: boolean;
}

const RecipeLine = memo(function RecipeLine(props: RecipeLineProps) {
  const { line, position, format, editForm, costText, defaultExpanded } = props;
  const cardStyles = useCardStyles();
  const [isExpanded, setExpanded] = useState(defaultExpanded);
  // A blank or invalid field is never hidden.
  if (!isExpanded && !isLineComplete(line, position, format)) setExpanded(true);
  const positionLabel = recipeText.line(position);
  const testID = `result-line-${position}`;

  if (!isExpanded) {
    return (
      <Card>
        <Tap
          aria-expanded={false}
          onPress={() => setExpanded(true)}
          style={[cardStyles.row, cardStyles.line]}
        >
          <View style={[cardStyles.spread, cardStyles.grow]}>
            <RowTitle>{line.name.trim() || positionLabel}</RowTitle>
            <Words testID={testID} size="body" ink="secondary" figure>
              {costText ?? NO_FIGURE}
            </Words>
          </View>
          <Icon name="chevron-down" size={18} />
        </Tap>
      </Card>
    );
  }
  return (
    <View role="group" aria-label={positionLabel} style={cardStyles.group}>
      <Words testID={testID} size="note" ink="secondary" strong figure style={cardStyles.caption}>
        {joinTexts([positionLabel, costText])}
      </Words>
      <LineFields line={line} position={position} format={format} editForm={editForm} />
    </View>
  );
});

/** Returns each line's formatted cost and share of the total, by line id. */
function formatLineCosts(recipe: RecipeInputs | null, format: Formatter): Map<string, string> {
  if (!recipe) return new Map();
  const { lines, total } = costRecipe(recipe);
  return new Map(
    lines.map(({ line, amount }) => {
      const share = percentOf(amount, total);
      return [line.id, joinTexts([format.money(amount), share && format.percent(share)])];
    }),
  );
}

export function RecipeLines({ formStore }: { formStore: CalculatorFormStore<'cost'> }) {
  const { format, editForm } = formStore;
  const { form, reading } = useFormSnapshot(formStore);
  const costTextsByLineId = formatLineCosts(reading.inputs, format);
  const [initialLines] = useState(() => new Set(form.lines));

  return form.lines.map((line, index) => (
    <RecipeLine
      key={line.id}
      line={line}
      position={index + 1}
      costText={costTextsByLineId.get(line.id)}
      defaultExpanded={initialLines.size <= MAX_EXPANDED_LINE_COUNT || !initialLines.has(line)}
      format={format}
      editForm={editForm}
    />
  ));
}
