import { FlashList } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { OptionRow } from '@/components/OptionRow';
import { SearchField } from '@/components/SearchField';
import { getDeviceTimeZone } from '@/lib/locale';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import { type City, formatCityArea } from './city';
import { getCitySearchIndex, searchCities } from './searchCities';
import { suggestCities } from './suggestCities';

export interface CityPickerProps {
  selectedCityId?: number | null | undefined;
  onSelect: (city: City) => void;
}

export function CityPicker({ selectedCityId, onSelect }: CityPickerProps) {
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => (query.trim() ? searchCities(query) : suggestCities(getDeviceTimeZone())),
    [query],
  );

  // Builds the index before the first keystroke needs it.
  useEffect(() => {
    getCitySearchIndex();
  }, []);

  const emptyView = query.trim() ? (
    <EmptyState
      icon={SearchX}
      title="No city by that name"
      message="Check the spelling. If you live in a small town, choose the nearest city."
    />
  ) : (
    <EmptyState icon={MapPin} title="Find a city" message="Type the name of a city or district." />
  );

  return (
    <View style={styles.picker}>
      <View style={styles.field}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder="Search cities"
          autoCapitalize="words"
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ city }) => String(city.id)}
        renderItem={({ item: { city, matchedName } }) => (
          <OptionRow
            title={city.name}
            subtitle={joinDetails([matchedName, formatCityArea(city)])}
            isSelected={city.id === selectedCityId}
            onPress={() => onSelect(city)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyView}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.sm },
  field: { paddingHorizontal: spacing.gutter },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
});
