export default {
  title: '棚の写真',
  takePhoto: '写真を撮る',
  choosePhoto: '写真を選ぶ',
  retake: '別の写真を使う',
  cameraRefused: 'カメラへのアクセスがオフです。許可するか、写真を選んでください。',
  introduction: {
    title: '棚ごとまとめて追加',
    text: '背表紙を読み取り、1枚ずつ確認して追加します。写真は読み取り後すぐに削除されます。'
  },
  tips: {
    title: '撮影のコツ',
    distance: {
      label: '近づいて',
      detail: '20〜30枚を画面いっぱいに写します。'
    },
    light: {
      label: '明るくして',
      detail: '照明をつけ、フラッシュや反射は避けます。'
    },
    angle: {
      label: '正面から',
      detail: '背をそろえて、ぶれないように撮ります。'
    }
  },
  progress: {
    step: 'ステップ {{step}}/{{stepCount}}',
    uploading: {
      title: '写真をアップロード中',
      text: 'この画面のままお待ちください。',
      failed: '写真をアップロードできませんでした。'
    },
    recognizing: {
      title: '背表紙を読み取り中',
      text: '棚1段で30秒ほどかかります。',
      failed: '背表紙を読み取れませんでした。'
    }
  },
  empty: {
    title: 'レコードが見つかりません',
    text: 'もう少し近づき、明るい場所で文字がはっきり写るように撮ってください。'
  },
  review: {
    photoLabel_other: '{{count, number}}枚のレコードの位置をリスト順に示した写真',
    summary: '{{spineCount}}枚を検出 · {{matchCount}}枚が一致',
    confirmAll: 'すべて選択',
    clearAll: 'すべて解除',
    correct: '{{number}}番のレコードを変更',
    unmatched: '一致なし。検索するか入力してください。',
    searchIncomplete: '音楽サービスが応答せず、一部のレコードを検索できませんでした。',
    missedHint: '読み取れなかった分は、近づいてもう一度撮ってください。重複して追加されることはありません。',
    overLimit_other: '無料プランで追加できるのは、あと{{count, number}}枚です。',
    addNone: 'レコードを追加',
    add_other: '{{count, number}}枚を追加'
  },
  location: {
    button: '棚',
    title: '棚の位置',
    hint: 'この写真から追加するすべてのレコードに保存されます。'
  },
  correction: {
    title: 'どのレコードですか？',
    typeIn: '手入力する',
    confirm: 'この内容で確定'
  }
}
