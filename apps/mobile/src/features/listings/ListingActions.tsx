import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ListingDetail } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Button } from '@/components/Button';

import { AddToWantedButton } from './AddToWantedButton';
import { buildChatParams } from './buildChatParams';

export function ListingActions({ detail }: { detail: ListingDetail }) {
  const navigation = useNavigation();
  const { listing, offers_wanted_by_owner: wantedOffers } = detail;
  const isOwnListing = useCurrentUserId() === listing.owner.id;

  const editListing = () => navigation.navigate('AddBook', { itemId: listing.id });
  const messageOwner = () => navigation.navigate('Chat', buildChatParams(listing, wantedOffers[0]));
  const searchCopies = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Search', params: { query: listing.book.title } },
      { pop: true },
    );

  if (isOwnListing && listing.status !== 'gone') {
    return <Button label="Edit listing" onPress={editListing} />;
  }
  return (
    <View style={styles.row}>
      <AddToWantedButton book={listing.book} style={styles.button} />
      {listing.status === 'gone' ? (
        <Button label="Find a copy" onPress={searchCopies} style={styles.button} />
      ) : (
        <Button label="Message owner" onPress={messageOwner} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
