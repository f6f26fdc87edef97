import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useCurrentUser } from '@/api/hooks/me';
import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SearchField } from '@/components/SearchField';
import { CommunityOverview } from '@/features/communities/CommunityOverview';
import { CommunitySearchResults } from '@/features/communities/CommunitySearchResults';
import { MAX_SEARCH_TEXT_LENGTH, SEARCH_DELAY_MS } from '@/features/communities/search';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import type { TabScreenProps } from '@/navigation/types';

export function CommunityListScreen({ navigation }: TabScreenProps<'Communities'>) {
  const { city } = useCurrentUser();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);

  return (
    <ScreenLayout
      eyebrow={city?.name}
      title="Communities"
      actions={
        <IconButton
          icon={Plus}
          label="Create community"
          variant="accent"
          onPress={() => navigation.navigate('CreateCommunity')}
        />
      }
      toolbar={
        <SearchField
          placeholder="Search communities"
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {searchText ? <CommunitySearchResults text={searchText} /> : <CommunityOverview />}
    </ScreenLayout>
  );
}
