import { Text } from '@/components/Text';

export function HiddenPostNotice() {
  return (
    <Text variant="caption" color="warningText">
      Hidden after reports. Only you can see this post until it's reviewed.
    </Text>
  );
}
