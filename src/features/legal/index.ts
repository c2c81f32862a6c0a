export { LegalPageRow } from './LegalPageRow';
export { LEGAL_PAGES } from './legalPages';
export { TermsNotice } from './TermsNotice';
