import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '設定',
  notifications: {
    title: 'ウォークのお知らせ',
    detail: '駅への到着、スタンプの押し忘れ、長い一時停止を通知',
    blocked:
      '端末の設定で通知がオフになっています。下の「通知」から許可してください。オフのままでもスタンプは集まります。',
  },
  backupTitle: 'バックアップ',
  backupIntroduction:
    '記録はこの端末にだけ保存されています。機種変更や故障に備えて、バックアップしておきましょう。',
  permissionsTitle: 'アクセス許可',
  permissions: {
    location: { title: '位置情報', purpose: '軌跡の記録と到着の判定' },
    motion: { title: 'モーション', purpose: '歩数と距離の計測' },
    notifications: { title: '通知', purpose: '画面オフ中の到着のお知らせ' },
    camera: { title: 'カメラ', purpose: 'ウォーク中の写真撮影' },
    photoLibrary: {
      title: '写真ライブラリ',
      purpose: '選んだ写真の追加のみ。読み取りはしません',
    },
    music: {
      title: '再生中の曲',
      purpose: '写真と一緒に曲名を保存（Apple Musicのみ）',
    },
  },
  statuses: {
    granted: 'オン',
    undetermined: '未設定',
    denied: 'オフ',
    approximate: '変更',
    servicesDisabled: 'オフ',
  },
  statusDetails: {
    approximate: 'スタンプを集めるには「正確な位置情報」をオンにしてください',
    servicesDisabled: '端末の位置情報がオフになっています',
    unavailable: 'この端末には歩数センサーがありません。距離はGPSで計測します',
  },
  songAccess: {
    purpose: '写真と一緒に曲名を保存（通知へのアクセスが必要）',
    title: '通知へのアクセスが必要です',
    message:
      'Androidで再生中の曲を取得するには「通知へのアクセス」の許可が必要です。設定画面には、すべての通知を読み取れるという警告が表示されます。\n\nEkiwaが通知を読むことはありません。音楽アプリから曲名とアーティスト名だけを取得し、この端末に保存します。許可しなくても写真は撮れます。',
    decline: '今はしない',
  },
  about: {
    title: 'アプリについて',
    summary: '安全、プライバシー、クレジット',
    tagline: '駅スタンプを集めて、歩いて一周。',
    formatVersion: (version) => `バージョン ${version}`,
    safety: {
      title: '安全に歩くために',
      pace: {
        title: '無理のないペースで',
        detail:
          '山手線一周は約40kmです。こまめに休憩と水分補給をしましょう。一時停止して、別の日に続けることもできます。',
      },
      phone: {
        title: '歩きスマホはやめましょう',
        detail:
          '画面がオフでもスタンプは集まります。操作は立ち止まってから行ってください。',
      },
      route: {
        title: '実際の道に沿って',
        detail:
          '次の駅への線は直線です。線路や川、横断できる場所は考慮していません。',
      },
      gps: {
        title: 'GPSには誤差があります',
        detail:
          'ビル街や地下では、到着の判定や軌跡が実際と少し異なることがあります。',
      },
    },
    privacy: {
      title: 'プライバシー',
      storage: {
        title: 'データはこの端末の中だけ',
        detail:
          'アカウントもサーバーもありません。軌跡、スタンプ、写真、曲名は、ご自身で共有しない限り外部に送られません。',
      },
      cloud: {
        title: '自動バックアップの対象外',
        detail:
          '記録はiCloudやGoogleのバックアップに含まれません。機種変更の前に、設定からバックアップを作成してください。',
      },
      map: {
        title: 'Googleマップに送られる情報',
        detail:
          '地図の表示のため、表示中の範囲、IPアドレス、端末の情報がGoogleに送信されます。軌跡や写真は送信しません。',
      },
    },
    creditsTitle: 'クレジット',
    creditUsages: {
      openStreetMap: '駅の出入口、山手線の線形',
      entrances: '駅の出入口',
      tokyoEntrances: '東京駅周辺の出入口',
      stationCenters: '駅の位置',
      osakaRailway: '大阪環状線の線形、駅名の読み、駅番号',
      textFont: '書体',
      stampFont: 'スタンプの書体',
      icons: 'アイコン',
    },
  },
  failures: {
    systemSettingsFailed:
      '端末の設定を開けませんでした。設定アプリからEkiwaを選んでください。',
    linkFailed:
      'リンクを開けませんでした。ブラウザが使えるか確認してください。',
  },
};
