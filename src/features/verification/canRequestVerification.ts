import type { Listing } from '@/features/listings';

export function canRequestVerification({ verified, status }: Listing): boolean {
  return !verified && (status === 'active' || status === 'pending');
}
