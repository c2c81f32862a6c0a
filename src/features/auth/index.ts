export * from './api/authRequests';
export { AppleSignInButton } from './components/AppleSignInButton';
export { BrandHero, BrandStatusBar } from './components/BrandHero';
export * from './components/credentialFields';
export { CredentialForm } from './components/CredentialForm';
export { ResendCodeButton } from './components/ResendCodeButton';
export { SignOutButton } from './components/SignOutButton';
export { useSuggestedName } from './hooks/useSuggestedName';
export * from './schemas';
