import { MAX_SEARCH_LENGTH } from '@sunny/terraces';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { radius, shadow, space } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface Props {
  text: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ text, onChange, onSubmit }: Props) {
  const { search } = useStrings();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.text : colors.card;
  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor }]}>
      <Icon name="search" size={18} tone="quietText" />
      <TextInput
        role="searchbox"
        aria-label={search.label}
        placeholder={search.placeholder}
        placeholderTextColor={colors.quietText}
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onChange('')}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label={search.clear}
          tone="quietText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderWidth: 2,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
  // The field's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
