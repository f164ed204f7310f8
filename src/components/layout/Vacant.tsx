import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button } from './Buttons';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress(): void };
}

/** Stands where content would be, and says what to do next. */
export function Vacant({ icon, title, body, action }: Props) {
  return (
    <View style={styles.vacant}>
      <Icon name={icon} ink="secondary" size={44} />
      <Words role="heading" aria-level={2} size="title" strong centred>
        {title}
      </Words>
      {body ? (
        <Words size="body" ink="secondary" centred>
          {body}
        </Words>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button kind="filled" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  vacant: {
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.wide,
    paddingVertical: space.vast,
  },
  action: { marginTop: space.snug, minWidth: 200, maxWidth: '100%', flexDirection: 'row' },
});
