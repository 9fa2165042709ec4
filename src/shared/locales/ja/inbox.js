export default {
  title: 'メッセージ',
  unreadLabel_other: 'メッセージ、未読{{count}}件',
  booth: 'ブース',
  boothPreview: 'ブース: {{text}}',
  message: 'メッセージを入力',
  send: '送信',
  mute: 'ミュート',
  unmute: 'ミュート解除',
  muted: 'ミュート中',
  muteGuest: '{{nickname}}さんをミュート',
  muteText: 'このゲストのリクエストとメッセージを受け付けなくなります。メッセージ画面から解除できます。',
  passCues_other: '待機中の{{count}}曲もパスする',
  mutedToast: '{{nickname}}さんをミュートしました',
  mutedBanner: 'このゲストはリクエストもメッセージも送れません。',
  empty: {
    title: 'メッセージはありません',
    text: 'ゲストからのメッセージがここに表示されます。',
    threadText: '送ったメッセージはこのゲストのページに表示されます。'
  },
  quickReplies: {
    greatPick: 'いい選曲ですね。',
    comingUp: 'もうすぐかけます。',
    notTonight: '今夜の雰囲気とは少し違うので、またの機会に。',
    cannotFind: 'そのレコードが今見つかりません。',
    thanks: 'ありがとうございます！',
    notInCrate: 'すみません、そのレコードは置いていません。',
    comeOver: 'ブースまでお越しください。'
  }
}
