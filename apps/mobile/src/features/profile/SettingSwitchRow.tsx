import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';

import { showErrorToast } from '@/api/showErrorToast';
import { SwitchRow } from '@/components/SwitchRow';
import { showToast } from '@/components/toast';

// One scope sends quick changes in order, so that an older response cannot overwrite a newer one.
const SETTINGS_SCOPE = { id: 'settings' };

interface SettingSwitchRowProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  value: boolean;
  saveValue: (value: boolean) => Promise<void>;
}

/** A switch stored on the server. It moves at once, and moves back if the save fails. */
export function SettingSwitchRow({ value, saveValue, ...rowProps }: SettingSwitchRowProps) {
  const saveMutation = useMutation({
    scope: SETTINGS_SCOPE,
    mutationFn: saveValue,
    onSuccess: () => showToast('Saved'),
    onError: showErrorToast,
  });

  return (
    <SwitchRow
      {...rowProps}
      value={saveMutation.isPending ? saveMutation.variables : value}
      onChange={saveMutation.mutate}
    />
  );
}
