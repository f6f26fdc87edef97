import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';

import { useCurrentUserId } from '@/auth/sessionStore';
import type { SheetAction } from '@/components/ActionSheet';
import { getFirstName } from '@/lib/text';

import { type BlockTarget, confirmAndBlockUser } from './confirmAndBlockUser';
import { REPORT_TITLES } from './reportLabels';
import { openReportSheet, type ReportTarget } from './reportStore';

interface SafetyActionOptions extends ReportTarget {
  /** The reported user, or the author of the reported content. */
  user?: BlockTarget | null;
  onBlocked?: () => void;
}

/** Returns Report, and Block if `user` is given. The viewer's own content has neither. */
export function useSafetyActions({
  user,
  onBlocked,
  ...target
}: SafetyActionOptions): SheetAction[] {
  const currentUserId = useCurrentUserId();

  if (user?.id === currentUserId) {
    return [];
  }

  const reportAction = {
    label: REPORT_TITLES[target.targetType],
    icon: Flag,
    onPress: () => openReportSheet(target),
  };
  if (!user) {
    return [reportAction];
  }

  const blockAction = {
    label: `Block ${getFirstName(user.display_name)}`,
    icon: Ban,
    isDestructive: true,
    onPress: () => void confirmAndBlockUser(user, onBlocked),
  };
  return [reportAction, blockAction];
}
