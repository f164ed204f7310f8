import { StyleSheet, View } from 'react-native';
import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { type Ink, Words } from './Words';

export interface ListRowProps {
  label: string;
  detail?: string;
  value?: string;
  valueInk?: Ink;
  valueId?: string;
  icon?: IconName;
  /** Colours a row that acts at once; one without leads somewhere and gets a chevron. */
  ink?: Ink;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  label,
  detail,
  value,
  valueInk,
  valueId,
  icon,
  ink,
  checked,
  disabled,
  onPress,
}: ListRowProps) {
  const card = useCardStyles();
  const isCheckbox = checked !== undefined;
  const content = (
    <>
      {isCheckbox && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          ink={checked ? 'action' : 'secondary'}
        />
      )}
      {icon && <Icon name={icon} ink={ink} />}
      <View style={[card.spread, card.grow]}>
        <View style={styles.words}>
          <Words ink={disabled ? 'secondary' : ink} numberOfLines={2}>
            {label}
          </Words>
          {detail ? (
            <Words size="note" ink="secondary">
              {detail}
            </Words>
          ) : null}
        </View>
        {value ? (
          <Words
            testID={valueId}
            ink={valueInk ?? 'secondary'}
            strong={Boolean(valueInk)}
            figure={Boolean(valueInk)}
          >
            {value}
          </Words>
        ) : null}
      </View>
      {onPress && !ink && !isCheckbox && !disabled && (
        <Icon name="chevron-forward" ink="secondary" size={16} />
      )}
    </>
  );
  if (!onPress) return <View style={[card.row, card.line]}>{content}</View>;
  return (
    <Tap
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[card.row, card.line]}
    >
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: '40%' } });
