import { useNavigation } from '@react-navigation/native';

export function useOpenChat(): (userId: string) => void {
  const navigation = useNavigation();
  return (userId) => navigation.navigate('Chat', { userId });
}
