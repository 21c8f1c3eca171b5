import { en } from './en';
import { ja } from './ja';

export type Language = 'en' | 'ja';

export type Dictionary = typeof en;

export const DICTIONARIES: Record<Language, Dictionary> = { en, ja };
