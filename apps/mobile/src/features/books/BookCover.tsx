import type { StyleProp, ViewStyle } from 'react-native';

import { Cover } from '@/components/Cover';

import type { BookChoice } from './bookChoice';
import { getCoverSource } from './bookText';

interface BookCoverProps {
  book: BookChoice;
  width: number;
  style?: StyleProp<ViewStyle>;
}

export function BookCover({ book, ...coverProps }: BookCoverProps) {
  return <Cover {...getCoverSource(book)} {...coverProps} />;
}
