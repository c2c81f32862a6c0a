export { OwnReviewCard } from './components/OwnReviewCard';
export { RatingSummary } from './components/RatingSummary';
export { ReviewCard } from './components/ReviewCard';
export { ReviewForm } from './components/ReviewForm';
export { ReviewsEmptyState } from './components/ReviewsEmptyState';
export { ReviewsSection } from './components/ReviewsSection';
export { useOwnReview, useOwnReviews, useReviews, useReviewSummary } from './hooks/reviewQueries';
