import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';

import type { UserSummary } from '@/api/generated';
import { MenuButton } from '@/components/MenuButton';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';

interface OptionsButtonProps {
  targetType: 'listing' | 'user';
  targetId: string;
  user: UserSummary;
  title: string;
  shareMessage: string;
}

/** The header's menu of a listing or a profile: Share, Report and Block. */
export function OptionsButton({ title, shareMessage, ...target }: OptionsButtonProps) {
  const navigation = useNavigation();
  const { shareText } = useDeviceServices();
  // Screens lower in the stack may show the blocked user too.
  const returnToTabs = () => navigation.navigate('Tabs', undefined, { pop: true });
  const safetyActions = useSafetyActions({ ...target, onBlocked: returnToTabs });
  const shareAction = { label: 'Share', icon: Share, onPress: () => void shareText(shareMessage) };

  return (
    <MenuButton label="More options" title={title} actions={[shareAction, ...safetyActions]} />
  );
}
