import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';

/** The server answers alike for removed, paused and blocked, so the text names no cause. */
export function UnavailableView({ title }: { title: string }) {
  const navigation = useNavigation();
  const openSearch = () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });

  return (
    <EmptyState
      icon={SearchX}
      title={title}
      message="There are other books to find near you."
      action={{ label: 'Browse books', onPress: openSearch }}
    />
  );
}
