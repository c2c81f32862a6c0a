import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui';
import { ListingRow, type Listing } from '@/features/listings';
import { AuthorLine } from '@/features/users';

import { cardStyles } from '../cardStyles';

interface SubmissionCardProps {
  listing: Listing;
  submittedAt: string;
  children: ReactNode;
}

/** A listing whose owner waits for a decision. Its first row opens the preview. */
export function SubmissionCard({
  listing,
  submittedAt,
  children,
}: SubmissionCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      <ListingRow
        listing={listing}
        onPress={() => navigation.navigate('ModerationListing', { listingId: listing.id })}
      />
      <Divider />
      <View style={cardStyles.body}>
        <AuthorLine author={listing.owner} time={submittedAt} />
        {children}
      </View>
    </Card>
  );
}
