import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/theme';
import { commonText } from '@/wording/common';
import { themedStyles } from '../themed';
import { BAR_TEXT_SCALE, IconButton } from './Buttons';
import { Footer, KeyboardFrame } from './KeyboardFrame';
import { Scroller } from './Scroller';
import { Words } from './Words';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Absent on a tab. */
  onBack?(): void;
  headerActions?: ReactNode;
  pinned?: ReactNode;
  footer?: ReactNode;
  overlay?: ReactNode;
  /** The content is a virtualised list that scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

/** Owns the safe area, the keyboard and scrolling for every screen. */
export function Screen({
  title,
  subtitle,
  onBack,
  headerActions,
  pinned,
  footer,
  overlay,
  holdsList,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardFrame style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.headerBar}>
        <View style={[styles.header, !onBack && styles.tabHeader]}>
          {onBack && <IconButton icon="chevron-back" label={commonText.back} onPress={onBack} />}
          <View style={styles.grow}>
            <Words
              role="heading"
              size={onBack ? 'title' : 'display'}
              strong
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {title}
            </Words>
            {subtitle ? (
              <Words size="note" ink="secondary" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {subtitle}
              </Words>
            ) : null}
          </View>
          {headerActions}
        </View>
      </View>
      <View style={styles.grow}>
        {holdsList ? children : <Scroller pinned={pinned}>{children}</Scroller>}
        {overlay}
      </View>
      <Footer aboveTabs={!onBack}>{footer}</Footer>
    </KeyboardFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  headerBar: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.divider },
  header: {
    width: '100%',
    maxWidth: size.column,
    minHeight: size.header,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.tight,
  },
  tabHeader: { paddingLeft: space.gutter },
  grow: { flex: 1 },
}));
