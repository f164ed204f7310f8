import { TextInput, View } from 'react-native';
import { fonts, radius, size, space, typeScale } from '@/theme';
import { commonText } from '@/wording/common';
import { IconButton } from '../layout/Buttons';
import { Icon } from '../layout/Icon';
import { themedStyles, usePalette } from '../themed';

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(text: string): void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="search-outline" ink="secondary" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().secondary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          ink="secondary"
          label={commonText.clearSearch}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.inner,
    borderRadius: radius.inner,
    backgroundColor: palette.well,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.snug,
    borderRadius: radius.inner,
    fontFamily: fonts.regular,
    fontSize: typeScale.label,
    color: palette.text,
  },
}));
