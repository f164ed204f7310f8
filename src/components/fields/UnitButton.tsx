import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Measure, measureOf, MEASURES, type Unit, UNIT_IDS } from '@/logic/recipes/units';
import { space } from '@/theme';
import { measureLabels, recipeText, unitLabels } from '@/wording/recipes';
import { BAR_TEXT_SCALE } from '../layout/Buttons';
import { Group, useCardStyles } from '../layout/Card';
import { Icon } from '../layout/Icon';
import { Sheet } from '../layout/Sheet';
import { Tap } from '../layout/Tap';
import { Words } from '../layout/Words';
import { Chip, ChipStrip } from './Chips';

interface Props {
  /** The field that the unit belongs to. */
  field: string;
  unit: Unit;
  /** Offers only units of this kind. */
  measure?: Measure;
  onChange(unit: Unit): void;
}

export function UnitButton({ field, unit, measure, onChange }: Props) {
  const card = useCardStyles();
  const [open, setOpen] = useState(false);
  const title = recipeText.chooseUnit(field);

  function choose(option: Unit) {
    setOpen(false);
    onChange(option);
  }

  return (
    <>
      <Tap aria-label={`${title}: ${unitLabels[unit]}`} onPress={() => setOpen(true)} style={styles.button}>
        <Words size="body" ink="action" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {unitLabels[unit]}
        </Words>
        <Icon name="chevron-down" size={12} />
      </Tap>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {(measure ? [measure] : MEASURES).map((kind) => (
            <Group
              key={kind}
              title={measureLabels[kind]}
              note={kind === 'volume' ? recipeText.spoonNote : undefined}
            >
              <View style={[card.row, card.block]}>
                <ChipStrip wraps>
                  {UNIT_IDS.filter((option) => measureOf(option) === kind).map((option) => (
                    <Chip
                      key={option}
                      label={unitLabels[option]}
                      chosen={option === unit}
                      onPress={() => choose(option)}
                    />
                  ))}
                </ChipStrip>
              </View>
            </Group>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.tight,
  },
});
