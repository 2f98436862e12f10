/** Colour roles, shared by the app, the public pages and the preview cards. */
const dark = {
  page: '#06080F',
  sheet: '#0E1219',
  card: '#161B28',
  field: '#1E2436',
  accentTint: '#052832',
  dangerTint: '#350F1C',
  text: '#F0F4F8',
  secondary: '#94A3B8',
  muted: '#8490A9',
  accent: '#00E5FF',
  danger: '#FF5277',
  warning: '#F5A623',
  live: '#39FF14',
  onFill: '#06080F',
  border: '#6B7894',
  divider: '#2D3548',
};

export type Palette = typeof dark;

const light: Palette = {
  page: '#F0F4F8',
  sheet: '#F8FAFC',
  card: '#FFFFFF',
  field: '#E4EAF2',
  accentTint: '#D3F1F6',
  dangerTint: '#FDE3E8',
  text: '#0E1219',
  secondary: '#414D63',
  muted: '#56627B',
  accent: '#006B7A',
  danger: '#BE1238',
  warning: '#8A5200',
  live: '#17700A',
  onFill: '#FFFFFF',
  border: '#717E97',
  divider: '#D0D8E4',
};

export const palettes = { dark, light };

/** Grounds for initials. White text passes 4.5:1 on each. */
export const AVATAR_COLOURS = [
  '#0B6E82',
  '#5B4BC4',
  '#A8326E',
  '#1F7346',
  '#9A5410',
  '#2A5DB8',
  '#86399F',
  '#B03A2E',
] as const;

export function avatarColour(name: string): string {
  const sum = Array.from(name).reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  return AVATAR_COLOURS[sum % AVATAR_COLOURS.length] ?? AVATAR_COLOURS[0];
}

export function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (letters.slice(0, 2).join('') || (Array.from(name)[0] ?? '')).toUpperCase();
}
