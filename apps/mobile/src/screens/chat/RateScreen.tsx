import { useExchange } from '@/api/hooks/exchanges';
import { QueryScreen } from '@/features/chat/QueryScreen';
import { RatingForm } from '@/features/ratings/RatingForm';
import type { RootScreenProps } from '@/navigation/types';

export function RateScreen({ route: { params } }: RootScreenProps<'Rate'>) {
  return (
    <QueryScreen query={useExchange(params.exchangeId)} variant="modal">
      {(exchange) => <RatingForm exchange={exchange} />}
    </QueryScreen>
  );
}
