import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/theme/metrics';

import { useRecentSearches } from './useRecentSearches';

export function RecentSearchChips({ onSelect }: { onSelect: (text: string) => void }) {
  const { texts, clearTexts } = useRecentSearches();
  if (texts.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionHeader title="Recent" action={{ label: 'Clear', onPress: clearTexts }} />
      <ChipRow isScrollable>
        {texts.map((text) => (
          <Chip key={text} label={text} icon={Clock} onPress={() => onSelect(text)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
