export default {
  title: '今夜',
  setList: 'セットリスト',
  shareCard: 'カードを共有',
  played: '再生',
  guests_other: 'ゲスト',
  hearts_other: 'ハート',
  lastNight: '前回の記録 · {{date}}',
  empty: {
    title: 'まだ再生していません',
    text: 'かけたレコードがセットリストに並びます。',
    action: 'キューを見る'
  },
  end: {
    action: '今夜を終了',
    title: '今夜を終了しますか？',
    text: '受付を停止し、ゲストごとのリクエスト回数をリセットします。',
    waiting_other: 'まだ{{count}}曲が待機中です。リクエストしたゲストには終了をお知らせします。',
    summaryTitle: '今夜もお疲れさまでした'
  },
  history: {
    title: 'これまでの記録',
    playedCount_other: '{{count, number}}曲再生',
    guestCount_other: 'ゲスト{{count, number}}人',
    emptyTitle: '記録はまだありません',
    emptyText: '終了した夜がここに残ります。',
    lockedTitle: 'すべての夜を記録',
    lockedText: '無料プランでは最新の記録のみ表示されます。以前の記録も保存されており、Proですべて見られます。'
  },
  card: {
    recordCount_other: '{{count}}曲',
    label: 'カード {{number}}/{{total}}',
    share_other: 'カード{{count}}枚を共有',
    shareText: 'テキストで共有'
  }
}
