import { Linking, StyleSheet } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { MapLabel } from './MapLabel';

const TILE_CREDIT = {
  text: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};
const PLACE_NAME_CREDIT = {
  text: 'No street map here · © GeoNames',
  url: 'https://www.geonames.org',
};

export function MapCredit({ hasTiles }: { hasTiles: boolean }) {
  const { text, url } = hasTiles ? TILE_CREDIT : PLACE_NAME_CREDIT;

  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url)} style={styles.link}>
      <MapLabel text={text} isSmall />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'flex-end', paddingBottom: spacing.sm },
});
