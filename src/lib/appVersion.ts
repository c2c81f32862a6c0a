import Constants from 'expo-constants';

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? '0.0.0';
}

/** Compares dotted numeric versions. Every version is newer than a missing `baseline`. */
export function isNewerVersion(version: string, baseline: string | null): boolean {
  if (!baseline) return true;
  const baselineParts = baseline.split('.').map(Number);
  const firstDifference = version
    .split('.')
    .map((part, index) => Number(part) - (baselineParts[index] ?? 0))
    .find((difference) => difference !== 0);
  return (firstDifference ?? 0) > 0;
}
