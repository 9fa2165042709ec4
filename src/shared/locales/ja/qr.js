export default {
  title: 'QRコード',
  show: 'QRコードを表示',
  scanToCue: 'スキャンしてリクエスト',
  print: 'QRを印刷',
  shareLink: 'リンクを共有',
  permanence: '印刷は一度だけ。ブース名やセットを変えてもコードは変わりません。',
  layout: 'レイアウト',
  layouts: {
    poster: {
      label: 'ポスター',
      detail: '壁や入口に貼る1枚'
    },
    tableCards: {
      label: 'テーブルカード',
      detail: '1枚に4面、切り取り線つき'
    }
  },
  paper: '用紙',
  papers: {
    a4: 'A4',
    letter: 'レター'
  },
  createPdf: 'PDFを印刷・保存',
  poster: {
    headline: '次の一枚を 選んでください',
    instructions: 'スキャンして、聴きたい曲をリクエスト。',
    reassurance: 'アプリも登録も不要です。'
  }
}
