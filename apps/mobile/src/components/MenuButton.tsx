import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  label: string;
  /** The title of the sheet. */
  title: string;
  actions: readonly SheetAction[];
  /** `plain` in a list row, `outline` in a header. */
  variant?: 'outline' | 'plain';
  style?: StyleProp<ViewStyle>;
}

export function MenuButton({ label, title, actions, variant = 'outline', style }: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label}
        variant={variant}
        color={variant === 'plain' ? 'textSecondary' : 'textPrimary'}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={actions}
      />
    </>
  );
}
