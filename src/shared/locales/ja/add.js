export default {
  trackCount_other: '{{count, number}}曲',
  sources: {
    apple: 'Apple Music',
    deezer: 'Deezer',
    discogs: 'Data provided by Discogs'
  },
  typeIn: {
    title: '手入力',
    artist: 'アーティスト',
    albumTitle: 'アルバム名',
    submit: 'レコード棚に追加',
    hint: '次の1枚を入力している間に、ジャケット・発売年・収録曲を探します。',
    barcodeHint: 'バーコード {{barcode}} も一緒に保存します。',
    view: '見る',
    justAdded: '追加したレコード',
    earlier: 'その前に追加したレコード',
    findMatch: '候補を探す'
  },
  lookup: {
    searching: '情報を検索中…',
    offline: 'オフラインで保存済み',
    retrying: '入力どおりに保存済み',
    unmatched: '該当なし'
  },
  lookupHelp: {
    offline: '接続が戻ると、ジャケットと収録曲が入ります。',
    retrying: '音楽サービスが応答していません。ジャケットと収録曲は後ほど自動で探します。',
    unmatched: '入力どおりに保存しました。このままリクエストを受けられます。'
  },
  search: {
    title: '検索して追加',
    field: 'アーティスト名・アルバム名',
    catalog: '検索範囲',
    allCatalogs: 'すべて',
    discogsOnly: 'Discogsのレコード',
    addAlbum: '{{artist}}の「{{title}}」を追加',
    added: '「{{title}}」を追加しました。',
    inCrate: '追加済み',
    failed: '検索できませんでした',
    showMore: 'もっと見る',
    noNewAlbums: '追加の結果は、すべて上にあるアルバムでした。',
    start: {
      title: 'レコードを探す',
      text: 'アーティスト名やアルバム名で検索できます。ジャケットと収録曲も一緒に入ります。'
    },
    empty: {
      title: '見つかりませんでした'
    },
    offline: {
      title: 'オフラインです',
      text: '検索には接続が必要です。手入力はオフラインでも使えます。'
    }
  },
  barcode: {
    title: 'バーコード',
    field: 'バーコードの番号を入力',
    placeholder: '12桁または13桁の数字',
    submit: 'バーコードで検索',
    empty: {
      title: 'まだ読み取っていません',
      text: 'ジャケットを続けてかざすと、そのままレコード棚に入ります。'
    }
  },
  camera: {
    aim: 'バーコードをかざしてください',
    torch: 'ライト',
    refused: '読み取りにはカメラの許可が必要です。下に番号を入力しても追加できます。',
    allow: 'カメラを許可',
    unavailable: '使えるカメラがありません。下に番号を入力してください。',
    failed: 'カメラに問題が発生しました。'
  },
  scan: {
    queued: '検索中…',
    offline: '保存済み・接続後に追加します',
    added: '追加しました',
    duplicate: 'すでに棚にあります',
    unmatched: '該当なし',
    failed: '追加できませんでした',
    remove: '読み取った{{barcode}}を削除'
  },
  match: {
    title: '候補を選ぶ',
    editByHand: '手動で編集',
    pickChanges: 'このアルバムから取り込む項目を選んでください。',
    noChanges: 'このアルバムと同じ内容がすでに入っています。',
    removed: 'このアルバムは掲載が終了しています。別の候補を選んでください。',
    none: 'なし',
    confirm: 'この内容を使う',
    updated: 'レコードの情報を更新しました。',
    changes: {
      name: 'アーティストとアルバム名',
      cover: 'ジャケット',
      year: '発売年',
      genre: 'ジャンル',
      tracks: '収録曲',
      bpm: 'BPM',
      aliases: '別表記'
    }
  }
}
