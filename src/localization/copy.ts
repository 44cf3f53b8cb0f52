import { advice } from '@/localization/en/advice';
import { home } from '@/localization/en/home';
import { places } from '@/localization/en/places';
import { settings } from '@/localization/en/settings';
import { shell } from '@/localization/en/shell';
import { weather } from '@/localization/en/weather';

/** Every word that the app shows or speaks. */
export const copy = { ...shell, ...weather, ...advice, ...home, ...places, ...settings } as const;
