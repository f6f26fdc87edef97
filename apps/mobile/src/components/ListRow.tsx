import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from './Icon';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends ListRowContentProps {
  onPress?: () => void;
}

/** A pressable row ends in a chevron unless `trailing` is given; null leaves the end empty. */
export function ListRow({ onPress, ...contentProps }: ListRowProps) {
  if (!onPress) {
    return <ListRowContent {...contentProps} />;
  }

  return (
    <Touchable onPress={() => onPress()}>
      <ListRowContent
        trailing={<Icon icon={ChevronRight} size={16} color="textSecondary" />}
        {...contentProps}
      />
    </Touchable>
  );
}
