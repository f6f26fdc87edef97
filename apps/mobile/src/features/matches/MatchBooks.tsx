import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { View } from 'react-native';

import type { Match } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

import { MutualMatchBook } from './MutualMatchBook';
import { OneWayMatchBook } from './OneWayMatchBook';

export function MatchBooks({ match }: { match: Match }) {
  const styles = useStyles();
  const theirBook = match.their_item && {
    label: 'You get',
    item: match.their_item,
    bookCount: match.their_book_count,
    user: match.user,
  };
  const myBook = match.my_item && {
    label: 'You give',
    item: match.my_item,
    bookCount: match.my_book_count,
    user: match.user,
  };

  if (!theirBook || !myBook) {
    const book = theirBook ?? myBook;
    return book && <OneWayMatchBook {...book} />;
  }

  return (
    <View style={styles.row}>
      <MutualMatchBook {...theirBook} />
      <View style={styles.arrows}>
        <Icon icon={ArrowLeftRight} size={18} color="accentText" />
      </View>
      <MutualMatchBook {...myBook} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  arrows: {
    width: 42,
    height: 42,
    marginTop: 74,
    marginHorizontal: -4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
