import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { OptionRow } from '@/components/OptionRow';
import { SearchableList } from '@/components/SearchableList';
import { getDeviceTimeZone } from '@/lib/locale';
import { joinDetails } from '@/lib/text';

import { type City, formatCityArea } from './city';
import { type CityMatch, getCitySearchIndex, searchCities } from './searchCities';
import { suggestCities } from './suggestCities';

export interface CityPickerProps {
  selectedCityId?: number | null;
  onSelect: (city: City) => void;
}

function findCities(query: string): CityMatch[] {
  return query.trim() ? searchCities(query) : suggestCities(getDeviceTimeZone());
}

function renderEmptyView(query: string) {
  return query.trim() ? (
    <EmptyState
      icon={SearchX}
      title="No city by that name"
      message="Check the spelling. If you live in a small town, choose the nearest city."
    />
  ) : (
    <EmptyState icon={MapPin} title="Find a city" message="Type the name of a city or district." />
  );
}

export function CityPicker({ selectedCityId, onSelect }: CityPickerProps) {
  // Builds the index before the first keystroke needs it.
  useEffect(() => {
    getCitySearchIndex();
  }, []);

  return (
    <SearchableList
      placeholder="Search cities"
      searchItems={findCities}
      keyExtractor={({ city }) => String(city.id)}
      renderItem={({ city, matchedName }) => (
        <OptionRow
          title={city.name}
          subtitle={joinDetails([matchedName, formatCityArea(city)])}
          isSelected={city.id === selectedCityId}
          onPress={() => onSelect(city)}
        />
      )}
      renderEmptyView={renderEmptyView}
    />
  );
}
