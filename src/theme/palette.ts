const light = {
  page: '#F2EFE8',
  card: '#FFFFFF',
  well: '#E7E4DB',
  raised: '#FFFFFF',
  line: '#D8D4C9',
  outline: '#74868F',
  ink: '#12293A',
  inkSoft: '#485F6D',
  accent: '#125F6A',
  accentWash: '#DDEDEC',
  switchedOn: '#14808D',
  thumb: '#FFFFFF',
  action: '#12293A',
  onAction: '#FFFFFF',
  rain: '#1A5FAA',
  rainWash: '#E1EDFA',
  warmth: '#A8480C',
  warmthWash: '#FBE9D9',
  warning: '#6F4A00',
  warningWash: '#FAEBC4',
  danger: '#AE2A22',
  onDanger: '#FFFFFF',
  veil: 'rgba(11, 22, 32, 0.5)',
};

export type Tone = keyof typeof light;
export type Palette = Readonly<Record<Tone, string>>;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#0A151E',
  card: '#162836',
  well: '#10202C',
  raised: '#2A4659',
  line: '#2C4556',
  outline: '#6F8A99',
  ink: '#F0F3F1',
  inkSoft: '#A9BDC7',
  accent: '#84D0D4',
  accentWash: '#183D47',
  switchedOn: '#2FA6B0',
  thumb: '#F0F3F1',
  action: '#A5DEDF',
  onAction: '#0A1C28',
  rain: '#8FC2FA',
  rainWash: '#1A3654',
  warmth: '#F6B27A',
  warmthWash: '#41301F',
  warning: '#F5D581',
  warningWash: '#3A3115',
  danger: '#FFA399',
  onDanger: '#36100C',
  veil: 'rgba(0, 0, 0, 0.66)',
};

export const palettes: Readonly<Record<Scheme, Palette>> = { light, dark };
