import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { spacing } from '@/theme/metrics';

interface LinkPromptProps {
  question: string;
  label: string;
  onPress: () => void;
}

export function LinkPrompt({ question, label, onPress }: LinkPromptProps) {
  return (
    <View style={styles.row}>
      <Text variant="caption" style={styles.question}>
        {question}
      </Text>
      <TextLink label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  question: { fontSize: 14 },
});
