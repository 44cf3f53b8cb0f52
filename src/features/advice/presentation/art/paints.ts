import type { Scheme } from '@/theme/palette';

/** One material: its own colour, its folds and seams, and where the light catches it. */
export type Paint = Readonly<{ base: string; shade: string; light: string }>;

function paint(base: string, shade: string, light: string): Paint {
  return { base, shade, light };
}

const light = {
  skin: paint('#E8AE87', '#CF8B66', '#F2C4A4'),
  hair: paint('#4A2C27', '#35201E', '#70463A'),
  marigold: paint('#F6B93F', '#D98E26', '#FBD276'),
  tomato: paint('#DB5639', '#B03D2A', '#EC7C5C'),
  navy: paint('#31528A', '#213A68', '#4C70AC'),
  camel: paint('#CB9C5F', '#A47440', '#E2BD87'),
  moss: paint('#56894F', '#3A683F', '#7FAA6E'),
  plum: paint('#96558F', '#733C71', '#B479AB'),
  sky: paint('#6AA6DB', '#4884BF', '#E9F3FB'),
  teal: paint('#1E9A96', '#137678', '#6CC6BC'),
  coral: paint('#EE7A80', '#D05865', '#FBC3BB'),
  cream: paint('#FBF3E1', '#DCC9A6', '#FFFFFF'),
  petrol: paint('#1B6873', '#114C57', '#4C98A0'),
  charcoal: paint('#2E4050', '#1C2C3A', '#4B6072'),
  denim: paint('#3E6B9E', '#2C5080', '#9DBBDA'),
  sand: paint('#D6BF98', '#B79C72', '#E8D8B9'),
  leather: paint('#8A5233', '#52301F', '#B67C52'),
};

export type Paints = Readonly<typeof light>;

// The deepest materials are lifted so that they do not sink into a dark page.
const dark: Paints = {
  ...light,
  hair: paint('#7B4733', '#553022', '#A56A4B'),
  navy: paint('#4C73B8', '#35569A', '#7396D3'),
  moss: paint('#62995A', '#437547', '#8DB97B'),
  plum: paint('#A965A1', '#844980', '#C68BBC'),
  petrol: paint('#2C8792', '#1D6773', '#66B3B9'),
  charcoal: paint('#5A7185', '#425769', '#7B91A3'),
  denim: paint('#4C7DB4', '#386296', '#A9C6E3'),
  leather: paint('#A8683F', '#7A4A2E', '#D09868'),
};

export const PAINTS: Readonly<Record<Scheme, Paints>> = { light, dark };
