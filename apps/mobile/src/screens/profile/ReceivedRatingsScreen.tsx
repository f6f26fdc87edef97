import { useCurrentUserId } from '@/auth/sessionStore';
import { ScreenLayout } from '@/components/ScreenLayout';
import { RatingList } from '@/features/ratings/RatingList';

export function ReceivedRatingsScreen() {
  const userId = useCurrentUserId();

  return (
    <ScreenLayout variant="pushed" title="Ratings received">
      <RatingList userId={userId} />
    </ScreenLayout>
  );
}
