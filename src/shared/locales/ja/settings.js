export default {
  sections: {
    guestPage: 'ゲストページ',
    booth: 'ブース',
    app: 'アプリ',
    account: 'アカウント'
  },
  dataSources: {
    title: 'データの提供元',
    text: 'ジャケット、収録曲、試聴はApple Music、Deezer、Discogsから取得しています。各レコードに提供元へのリンクがあります。'
  },
  boothTypes: {
    venue: '店舗ブース',
    dj: 'DJブース'
  },
  offline: 'オフラインです。ブースの設定は接続後に変更できます。',
  cap: {
    title: '1人あたりの上限',
    text: 'ゲスト1人がひと晩にリクエストできる数です。パスやキャンセルは数えません。',
    off: '上限なし'
  },
  noRepeats: '同じレコードは一晩1回',
  noRepeatsDetail: '今夜かけたレコードは受け付けません',
  tvDisplay: {
    title: 'テレビ表示',
    text: 'テレビやプロジェクターのブラウザでこのリンクを開くと、再生中の曲、次の曲、QRが表示されます。'
  },
  quietRoom: 'サイレントモード',
  quietRoomDetail: 'ゲストの試聴とチャイムをオフにします',
  notSet: '未設定',
  renameHint: '名前を変えても、印刷済みのQRはそのまま使えます。',
  export: 'レコード棚をエクスポート',
  exportEmpty: 'エクスポートするレコードがまだありません。',
  language: '言語',
  theme: 'テーマ',
  themes: {
    system: '端末に合わせる',
    light: 'ライト',
    dark: 'ダーク'
  },
  otherBooth: '別のブースに招待された場合',
  signOut: {
    title: 'ログアウトしますか？',
    text: 'この端末にはリクエストや通知が届かなくなります。ブースはそのまま残ります。',
    unsentEdits_other: '未送信の変更が{{count, number}}件あります。今ログアウトすると失われます。'
  },
  accent: {
    title: 'アクセントカラー',
    hex: 'カラーコード',
    hint: 'ブース、ゲストページ、ストーリーカードに使われます。文字が読みやすいよう、明るさは自動で調整されます。',
    invalid: '0〜9とA〜Fの6桁で入力してください。',
    presets: {
      vermilion: '朱色',
      amber: '琥珀',
      yellow: 'イエロー',
      lime: 'ライム',
      green: 'グリーン',
      teal: '青緑',
      blue: 'ブルー',
      violet: 'バイオレット',
      pink: 'ピンク',
      brass: '真鍮'
    }
  },
  tip: {
    title: 'チップのリンク',
    text: 'ゲストページにチップボタンを表示します。ご自身の決済ページが開くので、チップは直接届きます。',
    link: '決済ページのリンク',
    hint: '空欄にするとボタンは表示されません。',
    invalid: 'https:// で始まるリンクを入力してください。'
  },
  preview: {
    label: 'ゲストページのプレビュー',
    record: 'あなたのレコード',
    tip: 'チップ',
    cue: 'このレコードをリクエスト'
  }
}
