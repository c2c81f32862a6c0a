import { ListingReviewsScreen } from '@/screens/reviews/ListingReviewsScreen';
import { MyReviewsScreen } from '@/screens/reviews/MyReviewsScreen';
import { ReviewFormScreen } from '@/screens/reviews/ReviewFormScreen';

import { RootStack } from '../RootStack';

export const reviewsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ReviewForm" component={ReviewFormScreen} />
    <RootStack.Screen name="ListingReviews" component={ListingReviewsScreen} />
    <RootStack.Screen name="MyReviews" component={MyReviewsScreen} />
  </RootStack.Group>
);
