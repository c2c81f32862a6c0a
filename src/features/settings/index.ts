export { AccountSettings } from './components/AccountSettings';
export { DataCredits } from './components/DataCredits';
export { DisplaySettings } from './components/DisplaySettings';
export { LanguageSelector } from './components/LanguageSelector';
export { PrivacySettings } from './components/PrivacySettings';
