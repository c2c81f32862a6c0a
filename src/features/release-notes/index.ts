export { ReleaseNotesSheet } from './ReleaseNotesSheet';
export { useReleaseNotes } from './useReleaseNotes';
