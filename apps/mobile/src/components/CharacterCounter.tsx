import { Text } from './Text';

interface CharacterCounterProps {
  count: number;
  maxCount: number;
}

export function CharacterCounter({ count, maxCount }: CharacterCounterProps) {
  return (
    <Text variant="mono" align="right" color={count > maxCount ? 'dangerText' : 'textSecondary'}>
      {`${count} / ${maxCount}`}
    </Text>
  );
}
