import type { ReactNode } from 'react';

import { Sheet } from '@/components/Sheet';

import { LanguageList, type LanguageListProps } from './LanguageList';

interface LanguagePickerSheetProps extends LanguageListProps {
  isOpen: boolean;
  onClose: () => void;
  footer?: ReactNode;
}

export function LanguagePickerSheet({
  isOpen,
  onClose,
  footer,
  ...listProps
}: LanguagePickerSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Language" size="full" footer={footer}>
      <LanguageList {...listProps} />
    </Sheet>
  );
}
