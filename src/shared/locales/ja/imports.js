export default {
  title: 'インポート',
  titles: {
    csv: 'CSVインポート',
    photo: '棚の写真',
    apple: 'Apple Music',
    youtube: 'YouTube Music'
  },
  backToCrate: 'レコード棚に戻る',
  rowNumber: '{{number}}行目',
  set: 'セット',
  justMatched: '見つかったレコード',
  showAll: '{{count, number}}件をすべて表示',
  expiry: 'YouTubeから取得したこの曲目は{{date}}に削除されます。レコードとセットは残ります。',
  phases: {
    saving: 'レコードを追加中',
    matching: '収録アルバムを検索中',
    enriching: 'ジャケットと収録曲を検索中'
  },
  progress: {
    canLeave: 'この画面を離れてもインポートは続きます。',
    allSaved_other: '{{count, number}}枚すべてレコード棚に追加済みです。この画面を離れても大丈夫です。'
  },
  figures: {
    added: '追加',
    duplicate: '重複',
    notAdded: '未追加'
  },
  lists: {
    added: '追加済み',
    notFound: '情報が見つからない',
    unmatched: 'アルバム不明の曲',
    lookupFailed: '未確認の曲',
    skipped: 'スキップ',
    warning: '要確認',
    overLimit: '上限超過',
    pending: '未処理',
    duplicate: 'すでに棚にある',
    merged: '同じアルバムの重複'
  },
  lookupStatuses: {
    matched: 'ジャケットと収録曲を取得済み',
    pending: 'ジャケットと収録曲の検索待ち',
    unmatched: '手動で検索',
    skipped: '未検索'
  },
  emptyList: {
    title: 'すべて完了',
    text: 'このリストに残っている項目はありません。'
  },
  missing: {
    title: '履歴がありません',
    text: 'このインポートは履歴から削除されました。レコードは棚に残っています。'
  },
  banners: {
    failed: 'インポートが途中で止まりました。追加済みのレコードは残っています。',
    cancelled: 'インポートを中止しました。',
    resume: '再開',
    overLimit: '無料プランの上限を超えたため、{{count, number}}件は追加されていません。',
    capacity: '無料プランで追加できるのはあと{{count, number}}枚です。残りは履歴に残り、あとで追加できます。',
    addRest: '追加する',
    lookupFailed_other: '音楽サービスが応答せず、{{count, number}}曲を確認できませんでした。',
    noSet: 'レコードは追加しましたが、セットには入れられませんでした。{{reason}}',
    offline: 'オフラインです。インポートには接続が必要です。',
    offlineProgress: 'オフラインです。インポートは続いており、再接続すると表示が更新されます。'
  },
  cancelImport: {
    label: 'インポートを中止',
    title: 'インポートを中止しますか？',
    text: '追加済みのレコードは残りますが、ジャケットや収録曲がない場合があります。あとで再開できます。',
    cancel: '続ける'
  },
  deleteImport: {
    label: '履歴から削除',
    title: '履歴から削除しますか？',
    text: 'このインポートの記録だけを削除します。レコードとセットは残ります。',
    cancel: '残す'
  },
  fix: {
    title: '手動で追加',
    songText: '「{{name}}」の収録アルバムを入力してください。',
    recordText: 'アーティストとアルバム名を入力すると、ジャケットと収録曲を検索します。',
    added: '「{{title}}」を追加しました。'
  },
  history: {
    title: 'インポート履歴',
    addedCount: '{{count, number}}枚追加',
    notAddedCount: '{{count, number}}件未追加',
    failed: '失敗',
    cancelled: '中止',
    emptyTitle: '履歴はまだありません',
    emptyText: '表計算ファイル、プレイリスト、棚の写真からコレクションをまとめて追加できます。',
    importCsv: 'CSVをインポート'
  },
  csv: {
    introTitle: 'コレクションを一括で',
    introText: '一度に20,000枚まで。保存する前に内容を確認できます。',
    chooseFile: 'ファイルを選択',
    chooseAnotherFile: '別のファイルを選択',
    formats: '対応ファイル',
    spreadsheet: 'CSVで保存した表計算ファイル',
    spreadsheetHint: 'アーティストとアルバム名は必須です。発売年、ジャンル、BPM、棚の位置、バーコードは任意です。',
    discogs: 'Discogsのエクスポート',
    discogsHint: 'discogs.comのコレクションで「エクスポート」を選びます。',
    file: 'ファイル',
    records: 'レコード',
    skippedRows: 'スキップされる行',
    moreRows: 'ほか{{count, number}}件',
    columns: '列の割り当て',
    firstRowIsHeader: '1行目は見出し',
    columnNumber: '{{number}}列目',
    chooseColumn: '列を選択',
    noColumn: 'なし',
    text: '文字',
    encoding: '文字コード',
    encodingHint: '文字化けする場合は変更してください。',
    detectEncoding: '自動',
    submit_other: '{{count, number}}枚をインポート'
  },
  encodings: {
    'UTF-8': '一般的なアプリ',
    CP949: '韓国語版Excel',
    Shift_JIS: '日本語版Excel',
    'EUC-JP': '古い日本語システム',
    'Windows-1252': '欧文版Excel（Windows）',
    Macintosh: '欧文版Excel（Mac）',
    'UTF-16': 'Unicodeテキスト、rekordbox'
  },
  fields: {
    artist: 'アーティスト',
    title: 'アルバム名',
    year: '発売年',
    genre: 'ジャンル',
    bpm: 'BPM',
    shelfLocation: '棚の位置',
    barcode: 'バーコード',
    discogsId: 'Discogs ID'
  },
  reasons: {
    missingArtist: 'アーティストがありません',
    missingTitle: 'アルバム名がありません',
    tooManyFields: '列が多すぎます。名前に引用符のないカンマがないか確認してください。',
    unbalancedQuotes: '引用符の位置が正しくありません',
    textTooLong: 'アーティストかアルバム名が長すぎます',
    unreadableText: '文字化けしています。文字コードを変更してください。',
    aboveHeader: '見出し行より上にあります',
    repeatedHeader: '見出し行の繰り返しです',
    totalRow: '合計行です',
    noAlbum: 'アルバム情報がありません',
    privateVideo: '非公開の動画',
    deletedVideo: '削除された動画'
  },
  warnings: {
    invalidValue: '{{field}}：読み取れないため空欄にします（{{value}}）',
    roundedNumber: '{{field}}：表計算ソフトで丸められたため空欄にします（{{value}}）',
    textTooLong: '{{field}}：長すぎるため空欄にします',
    unreadableText: '{{field}}：文字化けのため空欄にします',
    joinedLines: '{{field}}：複数行を1行にまとめます'
  },
  playlist: {
    intro: '各曲の収録アルバムをレコード棚に追加し、プレイリストをセットにします。',
    link: 'プレイリストのリンク',
    linkHints: {
      apple: 'Apple Musicでプレイリストを開き、「共有」からリンクをコピーします。',
      youtube: 'YouTube Musicで公開または限定公開のプレイリストを開き、「共有」からリンクをコピーします。'
    },
    submit: 'プレイリストをインポート',
    freeAppleImport: '無料プランではApple Musicを1回インポートできます。失敗した場合は回数に含まれません。',
    ownPlaylists: '自分のプレイリスト',
    connectHint: '非公開のプレイリストも選べます。Cueslipは読み取りのみ行います。',
    connect: 'YouTubeと連携',
    disconnect: '連携を解除',
    noPlaylists: 'このアカウントにはプレイリストがありません。',
    songCount_other: '{{count, number}}曲',
    youtubeNotice: 'CueslipはYouTube APIサービスを使用しています。インポートするとYouTubeの利用規約に同意したことになります。',
    youtubeTerms: 'YouTube利用規約',
    googlePrivacy: 'Googleプライバシーポリシー'
  }
}
