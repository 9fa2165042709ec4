export default {
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  save: '保存',
  done: '完了',
  delete: '削除',
  edit: '編集',
  retry: '再試行',
  undo: '元に戻す',
  loading: '読み込み中',
  clearSearch: '検索をクリア',
  openSettings: '設定を開く',
  seePro: 'Proを見る',
  bpm: '{{bpm}} BPM',
  tabs: {
    cue: 'キュー',
    crate: 'レコード',
    tonight: '今夜',
    notes: 'ノート',
    settings: '設定'
  },
  validation: {
    required: '入力してください。',
    tooLong: '長すぎます。',
    invalid: '入力内容を確認してください。'
  },
  discard: {
    title: '変更を破棄しますか？',
    text: '入力した内容はまだ保存されていません。',
    confirm: '破棄する',
    cancel: '編集を続ける'
  }
}
