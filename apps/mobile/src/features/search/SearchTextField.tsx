import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';

import { MAX_SEARCH_TEXT_LENGTH } from './searchFilters';
import { useRecentSearches } from './useRecentSearches';

interface SearchTextFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchTextField({ text, onChangeText, style }: SearchTextFieldProps) {
  const navigation = useNavigation();
  const { addText } = useRecentSearches();

  return (
    <SearchField
      value={text}
      onChangeText={onChangeText}
      onSubmitEditing={() => addText(text.trim())}
      placeholder="Title or author"
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      style={style}
      trailing={
        <IconButton
          icon={ScanBarcode}
          label="Scan to search"
          variant="plain"
          color="accentText"
          onPress={() => navigation.navigate('Scanner', { purpose: 'search' })}
        />
      }
    />
  );
}
