import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/TextLink';
import { spacing } from '@/theme/metrics';

import type { MatchSide } from './matchSides';

export function MoreBooksLink({ side: { user, bookCount, profileTab } }: { side: MatchSide }) {
  const navigation = useNavigation();
  if (bookCount <= 1) {
    return null;
  }
  const label = `+${bookCount - 1} more`;

  return (
    <View style={styles.link}>
      <TextLink
        label={label}
        accessibilityLabel={`${label} with ${user.display_name}`}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id, tab: profileTab })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target overflows its line of text.
  link: { marginVertical: -spacing.md },
});
