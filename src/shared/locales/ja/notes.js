export default {
  title: 'ライナーノーツ',
  genre: 'ジャンル',
  decade: '年代',
  bpm: 'BPM',
  otherGenres: 'その他',
  bpmRange: '{{start}}〜{{end}} BPM',
  cueCount_other: '{{count, number}}回',
  noValues: 'この情報があるレコードはまだありません。',
  mostCued: 'リクエストの多いレコード',
  noCues: 'リクエストが入ると上位10枚が表示されます。',
  allTime: '全期間',
  nights: '営業日数',
  cues: 'リクエスト',
  noNights: '最初の夜を終えると傾向が表示されます。',
  byMonth: '月別のリクエスト',
  byHour: '混み合う時間',
  deeper: 'さらに詳しく',
  locked: 'Proでは、過去のすべての夜、全期間の傾向、混み合う時間、未リクエストのレコード、ゲスト別の統計が見られます。',
  empty: {
    title: 'ノートはまだありません',
    text: 'レコードを追加すると、ジャンル・年代・テンポ別に見られます。'
  },
  guests: {
    title: 'ゲスト',
    emptyTitle: 'ゲストはまだいません',
    emptyText: 'リクエストしたゲストがここに表示されます。'
  },
  neverCued: {
    title: '未リクエスト',
    emptyTitle: 'すべてリクエスト済み',
    emptyText: 'すべてのレコードが一度はリクエストされています。'
  }
}
