import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { StaticPinMap } from '@/features/map/StaticPinMap';
import { roundCoordinates } from '@/lib/geo';
import { radii } from '@/theme/metrics';

import type { ProfileLocation } from './profileForm';

export function LocationPreview({ location: { city, position } }: { location: ProfileLocation }) {
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.map}>
        <StaticPinMap
          isApproximate
          position={position ?? roundCoordinates(city)}
          accessibilityLabel={`The area of ${city.name} that other readers see`}
        />
      </View>
      <View style={styles.description}>
        <Text variant="rowTitle">{city.name}</Text>
        <Text variant="caption">
          {position
            ? 'Other readers see this area, never your address.'
            : "Your books show at the city's centre, with its name instead of a distance."}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg },
  map: { height: 150 },
  description: { gap: 2, padding: 14 },
});
