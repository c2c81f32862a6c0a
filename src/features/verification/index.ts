export { canRequestVerification } from './canRequestVerification';
export { VerificationForm } from './components/VerificationForm';
export { VerificationStatus } from './components/VerificationStatus';
export { useLatestVerificationRequest } from './hooks/useLatestVerificationRequest';
