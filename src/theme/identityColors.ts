/** `fill` sits behind white initials; `light` and `dark` are text colors for each scheme. */
export interface IdentityColor {
  fill: string;
  light: string;
  dark: string;
}

export const identityColors = [
  { fill: '#1F5FBF', light: '#1F5FBF', dark: '#8DB8FF' },
  { fill: '#A12C78', light: '#A12C78', dark: '#F79AD3' },
  { fill: '#0B7A5B', light: '#096C50', dark: '#5FD6AE' },
  { fill: '#8A5A00', light: '#825400', dark: '#EFC069' },
  { fill: '#6B3FC4', light: '#6B3FC4', dark: '#BFA5FF' },
  { fill: '#B23A1E', light: '#AB371C', dark: '#FFA088' },
] as const satisfies readonly IdentityColor[];

export function getIdentityColor(id: string): IdentityColor {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return identityColors[checksum % identityColors.length] ?? identityColors[0];
}
