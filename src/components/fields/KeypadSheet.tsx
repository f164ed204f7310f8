import { useState } from 'react';
import { View } from 'react-native';
import { exact } from '@/logic/numbers/exact';
import { type Formatter, NO_FIGURE } from '@/logic/numbers/format';
import { pressKey, type Tape, workOut } from '@/logic/numbers/keypad';
import { readNumber } from '@/logic/numbers/read';
import { radius, size, space } from '@/theme';
import { keypadText } from '@/wording/fields';
import { BAR_TEXT_SCALE, Button } from '../layout/Buttons';
import { Card } from '../layout/Card';
import { Icon } from '../layout/Icon';
import { Sheet } from '../layout/Sheet';
import { Tap } from '../layout/Tap';
import { Words } from '../layout/Words';
import { themedStyles } from '../themed';

const ROWS = [
  ['7', '8', '9', '/'],
  ['4', '5', '6', '*'],
  ['1', '2', '3', '-'],
  ['.', '0', 'back', '+'],
  ['clear', '='],
];
const OPERATOR_FACES: Record<string, string | undefined> = {
  '/': '÷',
  '*': '×',
  '-': '−',
  '+': '+',
  '=': '=',
};

function Keys({ decimal, onKey }: { decimal: string; onKey(key: string): void }) {
  const styles = useStyles();
  const faces: typeof OPERATOR_FACES = { ...OPERATOR_FACES, '.': decimal, clear: 'AC' };
  return (
    <View style={styles.pad}>
      {ROWS.map((keys) => (
        <View key={keys.join()} style={styles.keys}>
          {keys.map((key) => (
            <Tap
              key={key}
              aria-label={keypadText.keys[key]}
              onPress={() => onKey(key)}
              style={[styles.key, key in OPERATOR_FACES && styles.operator]}
            >
              {key === 'back' ? (
                <Icon name="backspace-outline" ink="text" />
              ) : (
                <Words
                  size="display"
                  ink={key in OPERATOR_FACES ? 'action' : 'text'}
                  maxFontSizeMultiplier={BAR_TEXT_SCALE}
                >
                  {faces[key] ?? key}
                </Words>
              )}
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
}

interface Props {
  title: string;
  /** The field's text, which the sum starts from. */
  start: string;
  format: Formatter;
  onInsert(text: string): void;
  onClose(): void;
}

export function KeypadSheet({ title, start, format, onInsert, onClose }: Props) {
  const styles = useStyles();
  const [tape, setTape] = useState((): Tape => {
    const typed = readNumber(start, format.notation);
    return { carried: typed.kind === 'number' ? exact(typed.value) : null, keys: '' };
  });
  const result = workOut(tape);
  const { decimal } = format.notation;
  const typedKeys = tape.keys.replace(/\./g, decimal).replace(/[-+*/]/g, (key) => ` ${OPERATOR_FACES[key]} `);
  const written = (tape.carried ? format.plain(tape.carried) : '') + typedKeys;

  function insert() {
    if (result.kind === 'number') onInsert(format.entry(result.stored));
    if (result.kind !== 'refused') onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind="filled" label={keypadText.insert} onPress={insert} />}
    >
      <Card padded>
        <View style={styles.display}>
          <Words ink="secondary">{written || keypadText.start}</Words>
          <Words testID="result-sum" size="pinned" strong figure aria-live="polite" maxFontSizeMultiplier={1}>
            {result.kind === 'number' ? format.entry(result.stored) : NO_FIGURE}
          </Words>
          {result.kind === 'refused' && (
            <Words role="alert" size="note" ink="danger">
              {keypadText.problems[result.cause]}
            </Words>
          )}
          {result.kind === 'number' && result.rounded && (
            <Words size="note" ink="secondary">
              {keypadText.rounded}
            </Words>
          )}
        </View>
      </Card>
      <Keys decimal={decimal} onKey={(key) => setTape((current) => pressKey(current, key))} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  display: { alignItems: 'flex-end', gap: space.tight },
  pad: { gap: space.snug },
  keys: { flexDirection: 'row', gap: space.snug },
  key: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  operator: { backgroundColor: palette.tint.price },
}));
