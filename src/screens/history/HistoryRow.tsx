import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { BAR_TEXT_SCALE, IconButton } from '@/components/layout/Buttons';
import { useCardStyles } from '@/components/layout/Card';
import { Icon } from '@/components/layout/Icon';
import { RowTitle } from '@/components/layout/RowTitle';
import { Tap } from '@/components/layout/Tap';
import { Words } from '@/components/layout/Words';
import { themedStyles } from '@/components/themed';
import { listEntry } from '@/logic/history/listing';
import type { Calculation } from '@/logic/records/data';
import { useFormatter, useWorkspace } from '@/state/hooks';
import { size, space } from '@/theme';
import { commonText } from '@/wording/common';
import { historyText } from '@/wording/history';
import { openItem } from '../calculators/useCalculator';

const SWIPE_ACTION_WIDTH = 88;

interface Props {
  item: Calculation;
  onMenu(menu: { item: Calculation; renaming: boolean }): void;
}

export const HistoryRow = memo(function HistoryRow({ item, onMenu }: Props) {
  const styles = useStyles();
  const card = useCardStyles();
  const { records } = useWorkspace();
  const { amount, unit, tone, caption, detail } = listEntry(item, useFormatter(item.currency));
  const swipeable = useRef<SwipeableMethods>(null);
  // The id of the item that was swiped: the list reuses this row for others.
  const [swipedId, setSwipedId] = useState<string | null>(null);

  useEffect(() => {
    if (swipedId && swipedId !== item.id) swipeable.current?.close();
  }, [swipedId, item.id]);

  const actions = [
    { label: historyText.rename, style: styles.rename, run: () => onMenu({ item, renaming: true }) },
    { label: commonText.delete, style: styles.delete, run: () => records.deleteCalculation(item) },
  ];
  const renderActions = () => (
    <View style={styles.actions}>
      {swipedId &&
        actions.map(({ label, style, run }) => (
          <Tap
            key={label}
            style={[styles.action, style]}
            onPress={() => {
              swipeable.current?.close();
              void run();
            }}
          >
            <Words size="body" ink="onFill" strong maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {label}
            </Words>
          </Tap>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={SWIPE_ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedId(item.id)}
      onSwipeableClose={() => setSwipedId(null)}
      childrenContainerStyle={styles.surface}
    >
      <View style={card.row}>
        {/* With a mouse, the end of a swipe also counts as a press. */}
        <Tap testID="history-item" onPress={() => swipedId || openItem(item)} style={styles.main}>
          <View style={card.spread}>
            <RowTitle strong>{item.name}</RowTitle>
            <Words size="title" ink={tone} strong figure>
              {amount}
              <Words size="tab" ink={tone}>
                {unit && ` ${unit}`}
              </Words>
            </Words>
          </View>
          <Words size="note" ink="secondary" style={styles.detail}>{`${detail}\n${caption}`}</Words>
        </Tap>
        <View style={styles.buttons}>
          <Tap
            role="checkbox"
            aria-checked={item.favorite}
            aria-label={historyText.star(item.name)}
            onPress={() => records.toggleFrequent(item.id)}
            style={styles.star}
          >
            <Icon
              name={item.favorite ? 'star' : 'star-outline'}
              ink={item.favorite ? 'warning' : 'secondary'}
              size={20}
            />
          </Tap>
          <IconButton
            icon="ellipsis-horizontal"
            label={historyText.actions(item.name)}
            onPress={() => onMenu({ item, renaming: false })}
          />
        </View>
      </View>
    </Swipeable>
  );
});

const useStyles = themedStyles((palette) => ({
  surface: { backgroundColor: palette.card },
  main: { gap: space.tight, paddingVertical: space.snug + space.hair, paddingRight: space.gutter },
  detail: { marginRight: 2 * size.target - space.gutter },
  buttons: { position: 'absolute', right: space.tight, bottom: 0, flexDirection: 'row' },
  star: { alignItems: 'center', justifyContent: 'center' },
  actions: { width: 2 * SWIPE_ACTION_WIDTH, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  rename: { backgroundColor: palette.fill.action },
  delete: { backgroundColor: palette.fill.danger },
}));
