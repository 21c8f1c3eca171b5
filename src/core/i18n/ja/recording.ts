import type { recording as english } from '../en/recording';

export const recording: typeof english = {
  serviceNotification: {
    title: 'ウォークを記録中',
    body: '画面を消していてもスタンプが集まります。',
  },
  formatArrivalTitle: (station) => `${station}に到着 — スタンプを獲得しました`,
  formatStampCount: (count, total) => `スタンプ ${count}/${total}`,
  formatNextStation: (stampCount, station) =>
    `${stampCount}。次は${station}です。`,
  formatReturnToStart: (stampCount, station) =>
    `${stampCount}。${station}に戻ると一周達成です。`,
  breakAdvice: '歩き続けています。ひと休みして、水分をとりましょう。',
  describeClosedLoop: (line, station, stampCount) => ({
    title: `${line}一周達成！`,
    body: `${station}に戻りました。${stampCount}。おつかれさまでした！`,
  }),
  describeMissedStation: (station) => ({
    title: `${station}のスタンプがまだありません`,
    body: '近くを通過しました。立ち寄った場合は、Ekiwaを開いて追加できます。',
  }),
  describeSkip: (station, missedStation) => ({
    title: `${missedStation}のスタンプがないまま${station}に着きました`,
    body: `Ekiwaを開いて${station}までスキップすると、続きを集められます。`,
  }),
  describeSwitchDirection: (station) => ({
    title: '逆方向に歩いていませんか？',
    body: `${station}に着きました。Ekiwaを開いて方向を切り替えると、スタンプを獲得できます。`,
  }),
  describeCloseLoop: (station, missingStation) => ({
    title: `${station}に戻りました（未獲得のスタンプあり）`,
    body: `Ekiwaを開いて、ここで終了するか${missingStation}へ戻るかを選んでください。`,
  }),
  pauseReminder: {
    title: 'ウォークは一時停止中です',
    body: '歩き始めていたら、スタンプを逃さないよう再開しましょう。',
  },
  saveFailure: {
    title: 'ウォークを保存できていません',
    body: '端末の空き容量が不足している可能性があります。空きができると保存を再開します。',
  },
  failures: {
    walkInProgress:
      '進行中のウォークがあります。終了または中止してから、新しく始めてください。',
    locationStartFailed:
      '位置情報を取得できないため、スタンプを集められません。位置情報がオンで、Ekiwaに許可されているか確認してください。',
  },
};
