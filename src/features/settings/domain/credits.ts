import type { Dictionary } from '@/core/i18n/dictionary';

export interface Credit {
  readonly usage: keyof Dictionary['settings']['about']['creditUsages'];
  /** In the source's own wording, so it is the same in every language. */
  readonly attribution: string;
  readonly license?: string;
  readonly url?: string;
}

const FONT_LICENSE = 'SIL Open Font License 1.1';

export const CREDITS: readonly Credit[] = [
  {
    usage: 'openStreetMap',
    attribution: '© OpenStreetMap contributors',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    usage: 'entrances',
    attribution: 'Mini Tokyo 3D, © Akihiko Kusanagi',
    license: 'MIT License',
  },
  {
    usage: 'tokyoEntrances',
    attribution: '国土交通省「東京駅周辺屋内地図オープンデータ」を加工して作成',
  },
  {
    usage: 'stationCenters',
    attribution: 'japan-train-data',
    license: 'MIT License',
  },
  {
    usage: 'osakaRailway',
    attribution:
      'station_database (Seo-4d696b75), 国土交通省「国土数値情報（鉄道データ）」',
    license: 'CC BY 4.0 / CC BY-SA 4.0',
  },
  {
    usage: 'textFont',
    attribution: 'Inter, © 2020 The Inter Project Authors',
    license: FONT_LICENSE,
  },
  {
    usage: 'stampFont',
    attribution: 'Kaisei Decol, © 2020 The Kaisei Project Authors',
    license: FONT_LICENSE,
  },
  {
    usage: 'stampFont',
    attribution: 'Zen Maru Gothic, © 2021 The Zen Maru Gothic Project Authors',
    license: FONT_LICENSE,
  },
  { usage: 'icons', attribution: 'Lucide', license: 'ISC License' },
];
