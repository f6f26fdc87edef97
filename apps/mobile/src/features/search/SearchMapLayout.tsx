import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';

import { FilterBar } from './FilterBar';
import { ResultMap } from './ResultMap';
import type { SearchViewProps } from './searchFilters';
import { SearchTextField } from './SearchTextField';

interface SearchMapLayoutProps extends SearchViewProps {
  inputText: string;
  onChangeInputText: (text: string) => void;
  onShowList: () => void;
}

export function SearchMapLayout({
  inputText,
  onChangeInputText,
  onShowList,
  ...search
}: SearchMapLayoutProps) {
  const styles = useStyles();
  const controlsTop = useSafeAreaInsets().top + spacing.md;
  const [controlsHeight, setControlsHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <ResultMap {...search} topInset={controlsTop + controlsHeight} />
      <View
        style={[styles.controls, { top: controlsTop }]}
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
      >
        <View style={styles.fieldRow}>
          <SearchTextField text={inputText} onChangeText={onChangeInputText} style={styles.field} />
          <IconButton icon={List} label="Show list" onPress={onShowList} />
        </View>
        <FilterBar filters={search.filters} onChange={search.onChangeFilters} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
}));
