export default {
  title: 'レコード棚',
  recordCount_other: 'レコード{{count, number}}枚',
  missingText: 'ほかの端末で削除された可能性があります。',
  empty: {
    title: '最初のレコードを追加',
    text: 'バーコードのスキャン、棚の撮影、コレクションの一括インポートで追加できます。',
    goToCrate: 'レコード棚へ'
  },
  notLoaded: {
    title: 'レコード棚を読み込めません',
    offline: '一度接続してダウンロードすれば、オフラインでも開けます。',
    error: 'サーバーが応答しません。自動で再試行しています。'
  },
  noResults: {
    title: '見つかりません',
    text: 'キーワードを減らすか、別の表記でお試しください。',
    action: 'すべて表示'
  },
  list: {
    title: 'レコード',
    search: 'アーティスト・アルバム・曲',
    scan: 'バーコードをスキャン',
    sortBy: '並べ替え',
    index: '索引',
    decade: '{{decade}}年代',
    genres_other: '{{count, number}}ジャンル',
    removeFilter: '絞り込みを解除：{{label}}'
  },
  sorts: {
    recent: '新着',
    artist: 'アーティスト',
    title: 'タイトル',
    year: '年',
    bpm: 'BPM'
  },
  status: {
    hidden: 'ゲストに非表示',
    readOnly: '閲覧のみ'
  },
  fields: {
    title: 'アルバム名',
    artist: 'アーティスト',
    year: '発売年',
    genre: 'ジャンル',
    bpm: 'BPM',
    shelfLocation: '棚の位置',
    barcode: 'バーコード',
    aliases: '別表記',
    tracks: '収録曲',
    coverUrl: 'ジャケット',
    isAvailable: 'ゲストに公開'
  },
  add: {
    button: '追加',
    title: 'レコードを追加',
    usage: '無料プラン {{maxCount}}枚中{{recordCount, number}}枚',
    barcode: {
      label: 'バーコード',
      detail: 'ジャケットを続けてスキャン'
    },
    search: {
      label: '検索',
      detail: 'Apple MusicとDeezerから探す'
    },
    shelfPhoto: {
      label: '棚の写真',
      detail: '背表紙をまとめて読み取る'
    },
    csv: {
      label: 'CSV',
      detail: 'Discogsや表計算ソフトのファイル'
    },
    typeIn: {
      label: '手入力',
      detail: 'ジャケットと収録曲は自動で検索'
    },
    youtube: {
      label: 'YouTube Musicのプレイリスト',
      detail: 'リンクまたはアカウントから'
    },
    apple: {
      label: 'Apple Musicのプレイリスト',
      detail: '共有リンクから'
    },
    history: 'インポート履歴'
  },
  selection: {
    start: 'レコードを選択',
    count_other: '{{count, number}}枚を選択中',
    all: 'すべて',
    none: '解除',
    addToSet: 'セットに追加',
    shelf: '棚',
    shelfTitle: '棚の位置を設定',
    shelfHint: '空欄にすると位置が消去されます。',
    remove: '外す',
    removed_other: '{{count, number}}枚をセットから外しました'
  },
  deletion: {
    title_other: 'レコード{{count, number}}枚を削除しますか？',
    text_other: 'レコード棚とすべてのセットから削除され、待機中のリクエストはパスされます。元に戻せません。',
    confirm_other: '{{count, number}}枚を削除',
    done_other: 'レコード{{count, number}}枚を削除しました'
  },
  sync: {
    offline: 'オフラインです。変更は再接続後に送信されます。',
    waiting_other: 'オフラインです。{{count, number}}件の変更が送信待ちです。',
    sending_other: '{{count, number}}件の変更を送信中…',
    refused_other: '{{count, number}}件の変更を保存できませんでした。',
    review: '確認',
    downloading: '残りのレコードをダウンロードしています。'
  },
  readOnly: {
    records_other: '無料プランは{{recordCount}}枚までのため、新しい{{count, number}}枚は閲覧のみです。リクエストは受け付けます。',
    record: '閲覧のみです。無料プランで編集できるのは古い順に{{recordCount}}枚までです。リクエストと削除はできます。',
    sets_other: '無料プランのセットは{{setCount}}件までのため、新しい{{count, number}}件は閲覧のみです。公開はできます。',
    set: '閲覧のみです。無料プランで編集できるセットは古い順に{{setCount}}件までです。公開と削除はできます。'
  },
  record: {
    title: 'レコード',
    missing: 'レコードがありません',
    shelf: '棚',
    lookupPending: 'ジャケット・発売年・収録曲を検索しています。',
    unmatched: '一致するアルバムがないため、入力どおりに保存しました。',
    editTracks: '収録曲を編集',
    addTracks: '収録曲を追加',
    guests: 'ゲスト',
    availabilityHint: '貸出中や破損時はオフにします。',
    noSets: 'どのセットにも入っていません',
    details: '詳細',
    added: '追加日',
    sources: {
      apple: 'Apple Musicで聴く',
      deezer: 'データ提供：Deezer',
      discogs: 'Data provided by Discogs'
    },
    manage: '管理',
    chooseMatch: '別の候補を選ぶ',
    delete: 'レコードを削除'
  },
  cover: {
    change: 'ジャケットを変更',
    take: '写真を撮る',
    choose: '写真を選ぶ',
    remove: 'ジャケットを削除',
    uploading: 'アップロード中…',
    saved: 'ジャケットを変更しました',
    permissionDenied: 'カメラと写真へのアクセスを許可してください。'
  },
  form: {
    title: 'レコードを編集',
    invalidYear: '1973のように入力してください。',
    bpmHint: '入力するか、ビートに合わせてタップします。',
    invalidBpm: '{{min}}〜{{max}}の範囲で入力してください。',
    tapTempo: 'タップテンポ',
    shelfHint: 'リクエストに表示されます。ゲストには見えません。',
    aliasesHint: '1行に1つ。検索に使われます。例：The Beatles → ビートルズ',
    invalidAliases: '短い名前を{{maxCount}}件まで入力してください。'
  },
  tracks: {
    trackTitle: '曲名',
    position: '面・番号',
    duration: '長さ',
    invalidPosition: 'ほかの曲と重ならない短い番号にしてください。',
    invalidDuration: '4:14のように入力してください。',
    untitled: '曲名なし',
    add: '曲を追加',
    startSide: '{{side}}面へ',
    moveUp: '上へ移動',
    moveDown: '下へ移動',
    remove: '曲を削除',
    emptyTitle: '収録曲がありません',
    emptyText: '収録曲を追加すると、ゲストが曲を選べます。'
  },
  edits: {
    title: '未送信の変更',
    waiting: '送信待ち',
    refused: '未保存',
    types: {
      addRecord: 'レコードの追加',
      updateRecords: 'レコードの編集',
      deleteRecords: 'レコードの削除',
      createSet: 'セットの作成',
      renameSet: 'セット名の変更',
      addSetRecords: 'セットに追加',
      removeSetRecords: 'セットから外す',
      deleteSet: 'セットの削除',
      unreadable: '破損した変更'
    },
    unreadableReason: 'この端末に保存された変更を読み取れません。最近の変更を確認して、やり直してください。',
    emptyTitle: 'すべて送信済みです',
    emptyText: 'この端末に送信待ちの変更はありません。'
  },
  sets: {
    title: 'セット',
    new: '新規セット',
    name: 'セット名',
    nameHint: '例：シティポップ、雨の日曜日',
    create: 'セットを作成',
    created: 'セットを作成しました',
    choose: 'セットを選択',
    wholeCrate: 'すべてのレコード',
    open: '今夜公開する',
    openNamed: '今夜公開する：{{name}}',
    isOpen: 'ゲストに公開中',
    hint: 'ゲストが閲覧・リクエストできるのは公開中のレコードだけです。受付済みのリクエストは残ります。',
    offline: 'オフラインです。セットの編集はできますが、公開には接続が必要です。',
    emptyTitle: 'セットはまだありません',
    emptyText: 'レコードをテーマでまとめて、その夜はそのセットだけをゲストに公開できます。'
  },
  set: {
    title: 'セット',
    missing: 'セットがありません',
    options: 'セットのメニュー',
    addRecords: 'このセットにレコードを追加',
    chooseRecords: 'レコードを選ぶ',
    addCount_other: '{{count, number}}枚を追加',
    emptyTitle: 'セットは空です',
    emptyText: 'レコード棚から入れるレコードを選びましょう。',
    nothingToAddTitle: '追加できるレコードがありません',
    nothingToAddText: 'レコード棚にほかのレコードがありません。',
    rename: 'セット名を変更',
    delete: 'セットを削除',
    deleteTitle: 'セットを削除しますか？',
    deleteText: '中のレコードはレコード棚に残ります。',
    deleteOpenTitle: '公開中のセットを削除しますか？',
    deleteOpenText: 'ゲストはこのセットから選んでいます。削除すると、すべてのレコードが公開されます。',
    deleteOpenConfirm: '削除してすべて公開'
  }
}
