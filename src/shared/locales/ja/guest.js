export default {
  common: {
    close: '閉じる',
    loading: '読み込み中',
    browse: 'レコード棚を見る',
    tooLong: '{{count}}文字以内で入力してください。'
  },
  boothNotFound: {
    title: 'ブースが見つかりません',
    text: 'ブースが終了したか、アドレスが間違っています。QRコードを読み取り直すか、スタッフにお尋ねください。'
  },
  pageFailed: {
    title: '針が飛びました',
    text: 'ページを読み込めませんでした。送信済みのリクエストはそのまま残っています。',
    action: '再読み込み'
  },
  header: {
    open: '受付中',
    closed: '受付停止中',
    language: '言語',
    chime: 'リクエストがかかったらチャイムを鳴らす',
    tip: 'チップ'
  },
  tabs: {
    label: 'メニュー',
    crate: 'レコード棚',
    status: 'リクエスト',
    chat: 'ブース',
    unread: '未読{{count}}件'
  },
  banners: {
    reconnecting: '再接続しています…',
    storageBlocked: 'このブラウザには情報を保存できません。リクエストを確認するには、ページを開いたままにしてください。',
    opensAt: 'ただいま受付を停止しています。{{time}}から受け付けます。'
  },
  crate: {
    searchLabel: 'アーティスト・アルバム・曲名で検索',
    search: 'レコードを検索',
    searchCount_other: '{{count, number}}枚から検索',
    clearSearch: '検索をクリア',
    random: 'ランダムに1枚選ぶ',
    filters: 'ジャンルと年代',
    all: 'すべて',
    decade: '{{decade}}年代',
    records: 'レコード',
    resultCount_other: '{{count, number}}枚',
    waitingMark: '{{position}}番目に再生',
    playingMark: '再生中',
    playedMark: '今夜再生済み',
    emptyTitle: 'レコードはまだありません',
    emptyText: '今夜のレコードを準備しています。しばらくしてからご覧ください。',
    askBooth: 'ブースに聞く',
    noResultsTitle: '見つかりませんでした',
    noResultsText: '別の表記で検索するか、絞り込みを減らしてください。',
    showAll: 'すべて表示'
  },
  record: {
    side: '{{side}}面',
    tracks: '収録曲',
    anyTrack: '曲はブースにおまかせ',
    noTracks: '収録曲の情報がありません。聴きたい曲をメモに書くか、ブースにおまかせください。',
    playPreview: '{{title}}を試聴',
    stopPreview: '{{title}}の試聴を停止',
    previewFailed: '試聴を再生できませんでした。',
    sources: {
      apple: 'Apple Musicで聴く',
      deezer: 'Deezerで聴く',
      discogs: 'データ提供：Discogs'
    },
    note: 'ブースへのメモ',
    notePlaceholder: 'メモを添える（任意）',
    cue: '「{{title}}」をリクエスト',
    sending: '送信中…',
    cuesLeft_other: '今夜はあと{{remainingCount}}曲（全{{count}}曲）',
    notFoundTitle: '今夜は選べません'
  },
  nickname: {
    title: 'お名前を教えてください',
    label: 'ニックネーム',
    placeholder: 'カウンター席、4番テーブル…',
    hint: 'ブースにだけ表示されます。',
    required: 'ニックネームを入力してください。',
    submit: '続ける',
    change: '変更',
    current: 'ニックネーム：{{nickname}}'
  },
  nowPlaying: {
    title: '再生中',
    announcement: '再生中：{{artist}}の{{title}}',
    heart: 'この曲にハートを送る',
    heartHint: 'ダブルタップでハート',
    hearted: 'ハートを送りました'
  },
  status: {
    yourCue: 'あなたのリクエスト',
    position: '番目',
    wait: '約{{count}}分後',
    upNext: '次の曲',
    playing: '再生中',
    playingText: 'あなたのリクエストがかかっています',
    played: '再生済み',
    heartCount_other: 'ハートが{{count, number}}個届きました',
    playedText: 'リクエストありがとうございました',
    passed: '見送り',
    passReasons: {
      operator: '今回は見送りになりました',
      recordDeleted: 'このレコードは棚からなくなりました',
      sessionEnded: '順番が来る前に今夜は終了しました'
    },
    you: 'あなた',
    booth: 'ブース',
    share: 'シェア',
    cancel: '取り消す',
    cancelTitle: 'リクエストを取り消しますか？',
    cancelText: '「{{title}}」がキューから外れます。',
    cancelConfirm: '取り消す',
    cancelKeep: 'そのままにする',
    emptyTitle: 'リクエストはまだありません',
    emptyText: 'レコードを選ぶと、ここで順番を確認できます。',
    queue: 'キュー',
    playedTonight: '今夜かかった曲',
    yours: 'あなた',
    showAll: '{{count, number}}曲すべて表示'
  },
  badges: {
    title: 'バッジ',
    earned: 'バッジ獲得！',
    notEarned: '未獲得',
    firstSpin: {
      name: 'ファーストスピン',
      goal: 'リクエストが初めてかかると獲得できます。',
      praise: '初めてのリクエストがかかりました。'
    },
    deepCut: {
      name: '隠れた名曲',
      goal: 'これまでのリクエストが1回以下のレコードがかかると獲得できます。',
      praise: '知る人ぞ知る一枚を掘り当てました。'
    },
    crowdPleaser: {
      name: 'みんなの一曲',
      goal: '1曲でハートを10個集めると獲得できます。',
      praise: 'あなたの選曲がフロアの心をつかみました。'
    }
  },
  alerts: {
    playing: 'リクエストがかかりました！',
    message: 'ブースからのメッセージ'
  },
  chat: {
    messages: 'メッセージ',
    field: 'メッセージ',
    send: '送信',
    unread: 'ここから未読',
    emptyTitle: 'ブースに話しかける',
    emptyText: '今かかっている曲や、おすすめを聞いてみましょう。読めるのはブースだけです。'
  },
  storyCard: {
    title: 'ストーリーカード',
    headline: 'リクエスト\nしました',
    imageLabel: 'ストーリーカード：{{title}}をリクエスト',
    longPress: 'カードを長押しして保存し、ストーリーに投稿してください。'
  },
  display: {
    scan: 'スキャンしてリクエスト',
    scanToBrowse: 'スキャンしてレコード棚を見る',
    closedTitle: 'ごゆっくりお過ごしください',
    qrLabel: 'ゲストページのQRコード',
    idleTitle: '次は何をかけましょう？',
    emptyQueue: '待ち曲はありません。次の一曲をどうぞ。',
    more: 'ほか{{count, number}}曲'
  },
  errors: {
    UNKNOWN: '問題が発生しました。もう一度お試しください。',
    NETWORK_UNAVAILABLE: '接続できません。通信環境を確認して、もう一度お試しください。',
    RATE_LIMITED: '操作が続いています。1分ほど待ってからお試しください。',
    SIGN_IN_QUOTA_REACHED: 'このWi-Fiからの接続が混み合っています。モバイルデータ通信に切り替えてお試しください。',
    BOOTH_NOT_FOUND: 'このブースは終了しました。',
    WINDOW_CLOSED: 'ただいま受付を停止しています。',
    CAP_REACHED: '今夜のリクエストは上限に達しました。',
    DUPLICATE_CUE: 'このレコードはすでにキューの{{position}}番目に入っています。',
    ALREADY_PLAYED: 'このレコードは今夜すでにかかりました。別の一枚をお選びください。',
    GUEST_MUTED: '現在、リクエストやメッセージを送ることはできません。',
    QUEUE_FULL: 'キューがいっぱいです。何曲かかかったあとにお試しください。',
    RECORD_NOT_OPEN: 'このレコードは今夜のセレクションに入っていません。',
    RECORD_NOT_FOUND: 'このレコードは棚からなくなりました。',
    TRACK_NOT_FOUND: 'この曲は選べなくなりました。別の曲をお選びください。',
    CUE_STATUS_CHANGED: 'この曲はブースですでに処理されています。',
    SESSION_ENDED: '今夜は終了しました。'
  }
}
