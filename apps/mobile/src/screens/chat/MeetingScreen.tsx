import { useExchange } from '@/api/hooks/exchanges';
import { QueryScreen } from '@/features/chat/QueryScreen';
import { MeetingForm } from '@/features/exchanges/meetings/MeetingForm';
import type { RootScreenProps } from '@/navigation/types';

export function MeetingScreen({ route: { params } }: RootScreenProps<'Meeting'>) {
  return (
    <QueryScreen query={useExchange(params.exchangeId)} variant="modal">
      {(exchange) => <MeetingForm exchange={exchange} />}
    </QueryScreen>
  );
}
