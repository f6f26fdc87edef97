import { useNavigation } from '@react-navigation/native';

import { parseIsbn } from '@/features/books/isbn';

/** Opens Add Book for a wanted item, prefilled with the search text. */
export function useAddToWanted(text: string): () => void {
  const navigation = useNavigation();

  return () => {
    const isbn = parseIsbn(text);
    navigation.navigate('AddBook', { kind: 'wanted', ...(isbn ? { isbn } : { title: text }) });
  };
}
