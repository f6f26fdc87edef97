import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Button } from './Button';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { onClose } = sheetProps;

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label="Close" variant="secondary" size="medium" onPress={onClose} />}
    >
      <View>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
