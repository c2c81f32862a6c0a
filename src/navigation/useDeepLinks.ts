import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useRef, useState } from 'react';

import { parseListingLink } from '@/lib/listingLink';

/** Opens incoming links. A link that arrives while `isEnabled` is false waits until it is true. */
export function useDeepLinks(isEnabled: boolean): void {
  const navigation = useNavigation();
  // An object per arrival, so that the same URL can be opened again later.
  const [link, setLink] = useState({ url: '' });
  const openedLink = useRef(link);

  useEffect(() => {
    void Linking.getInitialURL().then((url) => url && setLink({ url }));
    const subscription = Linking.addEventListener('url', ({ url }) => setLink({ url }));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isEnabled || link === openedLink.current) return;
    openedLink.current = link;
    const listingId = parseListingLink(link.url);
    if (listingId !== null) navigation.navigate('ListingDetail', { listingId });
  }, [isEnabled, link, navigation]);
}
