import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { CREDITS, STORED_DATA } from '@/features/profile/aboutContent';
import { spacing } from '@/theme/metrics';

import { version } from '../../../app.json';

export function AboutScreen() {
  return (
    <ScreenLayout variant="pushed" title="About" isScrollable>
      <View style={styles.introduction}>
        <Logo size={48} />
        <Text color="textSecondary" align="center">
          {'Swap books with readers near you.\nFree, with no ads.'}
        </Text>
        <Text variant="mono">{`Version ${version}`}</Text>
      </View>
      <ListGroup title="What Shelfhop stores">
        {STORED_DATA.map((entry) => (
          <ListRow key={entry.title} {...entry} />
        ))}
      </ListGroup>
      <ListGroup title="Credits">
        {CREDITS.map(({ url, ...credit }) => (
          <ListRow
            key={url}
            {...credit}
            trailing={<Icon icon={ExternalLink} size={16} color="textSecondary" />}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </ListGroup>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
