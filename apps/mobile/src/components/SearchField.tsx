import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { FIELD_HEIGHT, radii, spacing } from '@/theme/metrics';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<BaseTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ trailing, style, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();

  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <BaseTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  input: { minHeight: FIELD_HEIGHT - 2, paddingHorizontal: 10 },
}));
