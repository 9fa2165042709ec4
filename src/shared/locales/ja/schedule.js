export default {
  title: '受付時間',
  manual: {
    label: '手動',
    detail: 'キュー画面で開始・停止します。'
  },
  daily: {
    label: '毎日自動',
    detail: '決めた時刻に自動で切り替わります。手動の切り替えは次の時刻まで有効です。'
  },
  hours: '時刻',
  start: '開始',
  end: '終了',
  nextDay: '翌日',
  sameTimes: '開始と終了は別の時刻にしてください。',
  timeZone: 'タイムゾーン',
  deviceZone: 'この端末の現在のタイムゾーン'
}
