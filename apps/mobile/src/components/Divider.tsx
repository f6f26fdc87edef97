import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();

  return <View style={[styles.line, style]} />;
}

const useStyles = createStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.outline },
}));
