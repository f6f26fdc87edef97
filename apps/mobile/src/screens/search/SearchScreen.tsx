import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { FilterBar } from '@/features/search/FilterBar';
import { ResultList } from '@/features/search/ResultList';
import { DEFAULT_FILTERS, type FilterChangeHandler } from '@/features/search/searchFilters';
import { SearchMapLayout } from '@/features/search/SearchMapLayout';
import { SearchTextField } from '@/features/search/SearchTextField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import type { TabScreenProps } from '@/navigation/types';

type ViewMode = 'list' | 'map';

const SEARCH_DELAY_MS = 200;
const VIEW_MODE_OPTIONS: SegmentOption<ViewMode>[] = [
  { value: 'list', label: 'List', icon: List },
  { value: 'map', label: 'Map', icon: MapIcon },
];

export function SearchScreen({ route }: TabScreenProps<'Search'>) {
  const [inputText, setInputText] = useState(route.params?.query ?? '');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const text = useDebouncedValue(inputText.trim(), SEARCH_DELAY_MS);

  // Compared by identity, so that scanning the same ISBN again also replaces the text.
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    setInputText(route.params?.query ?? inputText);
  }

  const changeFilters = useCallback<FilterChangeHandler>(
    (changes) => setFilters((currentFilters) => ({ ...currentFilters, ...changes })),
    [],
  );
  const search = { text, filters, onChangeFilters: changeFilters };

  if (viewMode === 'map') {
    return (
      <SearchMapLayout
        {...search}
        inputText={inputText}
        onChangeInputText={setInputText}
        onShowList={() => setViewMode('list')}
      />
    );
  }

  return (
    <ScreenLayout
      title="Search"
      actions={
        <SegmentedControl
          label="View"
          options={VIEW_MODE_OPTIONS}
          value={viewMode}
          onChange={setViewMode}
          style={styles.viewModeControl}
        />
      }
      toolbar={
        <>
          <SearchTextField text={inputText} onChangeText={setInputText} />
          <FilterBar filters={filters} onChange={changeFilters} />
        </>
      }
    >
      <ResultList {...search} onSelectRecent={setInputText} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  viewModeControl: { minWidth: 150 },
});
