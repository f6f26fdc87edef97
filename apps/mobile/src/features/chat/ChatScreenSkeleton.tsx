import { ScreenFooter } from '@/components/ScreenFooter';
import { Skeleton } from '@/components/Skeleton';
import { MIN_TARGET_SIZE, radii } from '@/theme/metrics';

import { ChatSkeleton } from './ChatSkeleton';

/** Reserves the composer's height, so that the messages stay in place when it appears. */
export function ChatScreenSkeleton() {
  return (
    <>
      <ChatSkeleton />
      <ScreenFooter>
        <Skeleton height={MIN_TARGET_SIZE} radius={radii.pill} />
      </ScreenFooter>
    </>
  );
}
