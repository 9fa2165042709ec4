export default {
  printer: {
    title: 'プリンター',
    status: {
      ready: '準備完了',
      failing: '要確認',
      unpaired: '未接続',
      needsPro: 'Pro',
      needsVenue: '店舗専用'
    },
    lockedTitle: 'リクエストを伝票で',
    needsPro: 'Proなら、リクエストが届くたびに棚の位置とゲストのメモをレシートプリンターで印刷できます。',
    needsVenue: '伝票の印刷は店舗向けProの機能です。DJブースではご利用いただけません。',
    intro: '新しいリクエストを伝票として印刷します。この端末と同じネットワークにあるESC/POS対応のレシートプリンターが使えます。',
    address: 'プリンターのアドレス',
    addressHint: '多くの機種では、FEEDボタンを押しながら電源を入れるとIPアドレスが印刷されます。',
    addressInvalid: '192.168.1.50 の形式で入力してください。',
    paperWidth: '用紙幅',
    paperWidthValue: '{{widthMm}}mm',
    pair: '接続してテスト印刷',
    printTest: 'テスト印刷',
    testSent: 'テスト伝票を送信しました。',
    localNetworkHint: 'ローカルネットワークへのアクセス許可も必要です。',
    pairedTitle: 'この端末に接続中',
    change: 'プリンター・用紙を変更',
    unpair: '接続を解除',
    unpairTitle: 'プリンターの接続を解除しますか？',
    unpairText: 'この端末から新しいリクエストが印刷されなくなります。',
    keepOpen: '印刷するには、この端末でCueslipを開いたままにしてください。閉じている間の伝票は、戻ったときに印刷できます。',
    printsWhileLocked: '営業中は、画面をロックしてもこの端末から印刷が続きます。',
    sampleTitle: '伝票の見本'
  },
  sample: {
    nickname: 'ふくろう',
    note: '窓際の席からお願いします。'
  },
  ticket: {
    shelf: '棚 {{shelfLocation}}',
    testTitle: 'テスト印刷',
    testText: 'リクエストはここに印刷されます。',
    printing: '印刷中…',
    unprinted: '未印刷',
    reprint: '再印刷',
    unprintedCount_other: '未印刷の伝票が{{count, number}}枚あります。',
    printAll: '印刷',
    skipAll: '印刷せずに閉じる'
  },
  live: {
    waiting: '待ち',
    waitingCount: '{{waitingCount, number}}曲待ち',
    updated: '{{time}} 時点',
    channelName: '再生中のレコードとキュー'
  },
  alerts: {
    title: '通知',
    on: 'オン',
    off: 'オフ',
    newCue: '{{nickname}}さんからリクエスト',
    newMessage: '{{nickname}}さんからメッセージ',
    channelName: '新しいリクエストとメッセージ'
  },
  crash: {
    title: '針が飛びました',
    text: 'この画面で問題が発生しました。レコード棚とリクエストはそのまま残っています。',
    goBack: '最初の画面に戻る'
  }
}
