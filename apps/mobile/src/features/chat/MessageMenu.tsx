import Share from 'lucide-react-native/icons/share';

import type { Conversation, Message } from '@/api/generated';
import { ActionSheet } from '@/components/ActionSheet';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { formatDayHeading, formatTime } from '@/lib/dates';

interface MessageMenuProps {
  conversation: Conversation;
  message: Message;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageMenu({ conversation, message, ...sheetProps }: MessageMenuProps) {
  const { shareText } = useDeviceServices();
  const { peer, status } = conversation;
  const safetyActions = useSafetyActions({
    targetType: 'message',
    targetId: message.id,
    user: status === 'blocked' || peer.is_deleted ? null : peer,
  });
  const shareAction = {
    label: 'Copy or share',
    icon: Share,
    onPress: () => void shareText(message.body),
  };

  return (
    <ActionSheet
      {...sheetProps}
      title={`${formatDayHeading(message.created_at)} at ${formatTime(message.created_at)}`}
      actions={message.sender_id === peer.id ? [shareAction, ...safetyActions] : [shareAction]}
    />
  );
}
