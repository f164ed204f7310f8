import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Table } from '@/logic/outcome/outcome';
import { space, typeScale } from '@/theme';
import { Words } from '../layout/Words';
import { themedStyles } from '../themed';
import { SwatchMark } from './Legend';
import { useInnerWidth } from './useInnerWidth';

const CHARACTER_WIDTH = typeScale.body * 0.62;
const LEAST_LABEL_WIDTH = 84;

interface Props {
  table: Table;
  titled?: boolean;
  scope?: string;
}

export function TableView({ table: { title, columns, rows }, titled, scope = 'result' }: Props) {
  const styles = useStyles();
  const room = useInnerWidth();
  const scale = PixelRatio.getFontScale();
  // Columns line up because each is as wide as its longest figure.
  const widths = columns?.map((heading, at) => {
    const longest = Math.max(heading.length * 0.8, ...rows.map(({ cells }) => cells[at]?.text.length ?? 0));
    return { minWidth: Math.min(room, longest * CHARACTER_WIDTH * scale) };
  });
  const labelStyle = [styles.label, { flexBasis: LEAST_LABEL_WIDTH * scale }];

  return (
    <View>
      {(titled || columns) && (
        <View style={styles.row}>
          <View style={labelStyle}>
            <Words role="heading" aria-level={2} size="note" ink="secondary" strong>
              {title}
            </Words>
          </View>
          <View style={styles.cells}>
            {columns?.map((heading, at) => (
              <Words key={heading} size="note" ink="secondary" style={[styles.cell, widths?.[at]]}>
                {heading}
              </Words>
            ))}
          </View>
        </View>
      )}
      {rows.map(({ label, detail, cells, swatch, role }, position) => {
        const isQuiet = role === 'rounding';
        const look = {
          size: isQuiet ? 'note' : 'body',
          ink: isQuiet ? 'secondary' : 'text',
          strong: role === 'total',
        } as const;
        return (
          <View key={position} accessible style={[styles.row, role === 'total' && styles.total]}>
            <View style={labelStyle}>
              {swatch && <SwatchMark swatch={swatch} />}
              <Words {...look} fill>
                {label}
              </Words>
            </View>
            <View style={styles.cells}>
              {cells.map(({ id, text, tone }, at) => (
                <Words
                  key={at}
                  {...look}
                  testID={id && `${scope}-${id}`}
                  ink={tone ?? look.ink}
                  figure
                  style={[styles.cell, widths?.[at]]}
                >
                  {text}
                </Words>
              ))}
            </View>
            {detail ? (
              <Words size="note" ink="secondary" style={[styles.detail, swatch && styles.indented]}>
                {detail}
              </Words>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.snug,
    paddingVertical: space.tight,
  },
  total: {
    marginVertical: space.hair,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.divider,
  },
  label: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.snug },
  detail: { width: '100%' },
  indented: { paddingLeft: space.gutter + space.hair },
  cells: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.snug,
  },
  cell: { textAlign: 'right' },
}));
