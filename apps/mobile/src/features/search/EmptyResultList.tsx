import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';

import type { SearchViewProps } from './searchFilters';
import { useEmptyResults } from './useEmptyResults';

export function EmptyResultList(props: SearchViewProps) {
  const { title, message, actions } = useEmptyResults(props);
  const [action, secondaryAction] = actions;

  return (
    <EmptyState
      icon={SearchX}
      title={title}
      message={message}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
