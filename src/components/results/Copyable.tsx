import { createContext, type ReactNode, useContext } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { commonText } from '@/wording/common';

export const CopyContext = createContext<((text: string) => void) | null>(null);

/** Long-pressing copies the figure. */
export function Copyable({
  text,
  style,
  children,
}: {
  text: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const copyFigure = useContext(CopyContext);
  const copy = () => /\d/.test(text) && copyFigure?.(text);
  return (
    <Pressable
      tabIndex={-1}
      onLongPress={copy}
      accessibilityActions={[{ name: 'copy', label: commonText.copy }]}
      onAccessibilityAction={copy}
      style={style}
    >
      {children}
    </Pressable>
  );
}
