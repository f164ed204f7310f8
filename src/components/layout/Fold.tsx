import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card, useCardStyles } from './Card';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Words } from './Words';

interface Props {
  title: string;
  subtotal?: string;
  /** A section opens by itself when something fills it, so that no figure counts unseen. */
  filled: boolean;
  children: ReactNode;
}

export function Fold({ title, subtotal, filled, children }: Props) {
  const card = useCardStyles();
  const [open, setOpen] = useState(filled);
  const [wasFilled, setWasFilled] = useState(filled);
  if (filled !== wasFilled) {
    setWasFilled(filled);
    if (filled) setOpen(true);
  }
  return (
    <Card>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={[card.row, card.line]}>
        <View style={[card.spread, card.grow]}>
          <Words ink="action">{title}</Words>
          {filled && (
            <Words ink="secondary" figure>
              {subtotal}
            </Words>
          )}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tap>
      {open && children}
    </Card>
  );
}
