import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { TextLink } from '@/components/TextLink';
import { spacing } from '@/theme/metrics';

interface MoreBooksLinkProps {
  user: UserSummary;
  /** Includes the book that the card shows. */
  bookCount: number;
}

export function MoreBooksLink({ user, bookCount }: MoreBooksLinkProps) {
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
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target overflows its line of text.
  link: { marginVertical: -spacing.md },
});
