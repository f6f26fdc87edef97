import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

import { Icon } from './Icon';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { Touchable } from './Touchable';

interface OptionRowProps extends Omit<ListRowContentProps, 'trailing' | 'isDestructive'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  ...contentProps
}: OptionRowProps) {
  const styles = useStyles();

  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()}>
      <ListRowContent
        {...contentProps}
        trailing={
          <View style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
            {isSelected && <Icon icon={Check} size={14} color="onAccent" />}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 7 },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
