import type { walk as english } from '../en/walk';

export const walk: typeof english = {
  noWalkTitle: 'ウォーク中ではありません',
  noWalkMessage: 'スタートする駅を選んで、\n最初のスタンプを押しましょう。',
  startWalk: 'ウォークを始める',
  stampBookTitle: 'スタンプ帳',
  setup: {
    title: 'スタート駅',
    formatLineSummary: (line, stationCount) => `${line}・${stationCount}`,
    nearestFirst: '近い順',
    lineOrder: '路線順',
    locating: '現在地を確認中…',
    direction: '方向',
    formatToward: (station) => `${station}方面`,
    formatLoopLength: (lengthKm) => `一周は約${lengthKm} kmです。`,
    breakAdvice: '無理のないペースで、こまめに休憩と水分補給を。',
    phoneAdvice: 'スマホの操作は立ち止まってから。',
    formatFarAway: (distance, station) =>
      `${station}まで${distance}あります。スタートすると計測が始まります。`,
    begin: 'スタート',
    locationProblems: {
      undetermined: {
        title: '最寄り駅を探しましょう',
        message:
          '駅を近い順に並べ、到着時にスタンプを押すために位置情報を使います。',
      },
      denied: {
        title: '位置情報が許可されていません',
        message: '最寄り駅の表示とスタンプに必要です。',
      },
      approximate: {
        title: '正確な位置情報がオフです',
        message: 'オンにすると、駅への到着を判定できます。',
      },
      servicesDisabled: {
        title: '端末の位置情報がオフです',
        message: 'オンにすると、最寄り駅がわかり、スタンプを集められます。',
      },
      noFix: {
        title: '現在地を取得できません',
        message: '屋外でもう一度試すか、\n下の一覧から駅を選んでください。',
      },
    },
    permissionsTitle: '出発の前に',
    permissionsMessage:
      '続けて次の許可を確認します。データが外部に送信されることはありません。',
    permissions: {
      location: {
        title: '位置情報',
        detail: '画面を消していても、\n駅でスタンプを押します。',
      },
      motion: {
        title: 'モーション',
        detail: '歩数と距離を計測します。',
      },
      notifications: {
        title: '通知',
        detail: 'スタンプの獲得や取り逃しをお知らせします。',
      },
    },
    continue: '続ける',
  },
  allowLocation: '位置情報を許可',
  map: {
    label: 'ウォークの地図',
    elapsed: '経過時間',
    distance: '距離',
    steps: '歩数',
    recenter: '現在地に戻る',
    formatProgressLabel: (stampFraction) =>
      `${stampFraction} スタンプ、途中経過を見る`,
    walkingHint: '歩きながらの操作はやめましょう',
    camera: 'カメラ',
    stamps: 'スタンプ',
    pause: '一時停止',
    resume: '再開',
    finish: '終了',
  },
  sign: {
    nextStation: '次の駅',
    returnToStart: 'スタート駅へ',
    offline: 'オフライン',
    goal: 'ゴール',
    formatBandLabel: (previous, following) =>
      `前の駅は${previous}、次の駅の先は${following}`,
    approximate: '約',
    remainingPrefix: 'あと ',
    remainingSuffix: '',
    minutesUnit: '分',
    formatEta: (time) => `${time}着`,
    formatLoopRemaining: (distance) => `ゴールまで ${distance}`,
    formatForecast: (time) => `${time}ごろゴール`,
    formatNext: (station, distance) => `次は${station}、${distance}`,
    formatReturn: (station, distance) => `ゴールの${station}まで ${distance}`,
  },
  allStamps: {
    title: 'スタンプがすべてそろいました',
    formatMessage: (station) => `${station}に戻ると一周達成です。`,
  },
  paused: {
    formatTitle: (date, time) => `${date} ${time}から一時停止中`,
    message: '再開するまで、スタンプは押されません。',
  },
  healthLabels: {
    paused: '一時停止中',
    searching: 'GPS測位中',
    weakSignal: 'GPS微弱',
    noSignal: 'GPS圏外',
    permissionMissing: '記録停止中',
    approximateLocation: '記録停止中',
    servicesDisabled: '記録停止中',
  },
  healthProblems: {
    weakSignal: {
      title: 'GPSが弱く、スタンプを押せません',
      message: '高いビルや屋根から離れてください。',
    },
    noSignal: {
      title: 'GPSを受信できません',
      message: '空の見える場所へ移動するか、省電力モードをオフにしてください。',
    },
    permissionMissing: {
      title: '位置情報が許可されていません',
      message: '許可すると、記録を再開します。',
    },
    approximateLocation: {
      title: '正確な位置情報がオフです',
      message: 'オンにすると、駅への到着を判定できます。',
    },
    servicesDisabled: {
      title: '端末の位置情報がオフです',
      message: 'オンにすると、記録を再開します。',
    },
  },
  segmentHints: {
    ajiRiver: {
      title: '直線上に橋はありません',
      message: '安治川は、安治川トンネルか国道43号の橋で渡ります。',
    },
    gotenyamaHill: {
      title: 'この区間は坂道です',
      message: '御殿山を越える、約2 kmの道のりです。',
    },
    noTracksideRoad: {
      title: '線路沿いの道がない区間です',
      message: '曲がり角では、立ち止まって地図を確認しましょう。',
    },
    branchingRailways: {
      title: 'ほかの路線が分かれる区間です',
      message: '環状線に沿っているか確認しましょう。',
    },
  },
  offers: {
    formatMissedTitle: (station) => `${station}のスタンプがまだありません`,
    missedMessage: '近くを通過しました。\n立ち寄った場合は追加できます。',
    claim: '立ち寄りました',
    formatClaim: (station) => `${station}に立ち寄りました`,
    formatReachedTitle: (station) => `${station}に着きました`,
    formatSkipMessage: (stations) =>
      stations.length <= 2
        ? `${stations.join('と')}のスタンプがまだありません。`
        : `${stations[0]}から${stations.at(-1)}まで、${stations.length}駅のスタンプがまだありません。`,
    formatSkip: (station) => `${station}までスキップ`,
    switchTitle: '逆方向に歩いていませんか？',
    formatSwitchMessage: (station) =>
      `${station}に着きました。切り替えるとスタンプを獲得できます。`,
    switchDirection: '方向を切り替える',
    formatBackAtTitle: (station) => `${station}に戻りました`,
    formatCloseLoop: (count, total) => `${count}/${total}でゴールする`,
    formatGoBack: (station) => `${station}へ戻る`,
  },
  gap: {
    title: '歩き続けていましたか？',
    formatMessage: (start, end) =>
      `${start}から${end}までの記録がありません。\n休憩は一時停止として扱います。`,
    walking: '歩いていた',
    resting: '休憩していた',
  },
  finish: {
    title: 'ウォークを終了しますか？',
    formatMissingCount: (count) => `未獲得のスタンプが${count}個あります。`,
    formatLoopOpen: (station) =>
      `スタンプはそろいましたが、一周達成には${station}に戻る必要があります。`,
    finalNote: '終了したウォークは再開できません。',
    confirm: 'ウォークを終了',
    pause: '一時停止にする',
    abandon: 'ウォークを中止',
    ignoreOffer: 'このまま終了',
    abandonTitle: 'ウォークを中止しますか？',
    abandonMessage:
      '記録は「中止」として一覧に残り、スタンプと写真も保存されます。再開はできません。',
    keepWalk: '中止しない',
  },
};
