export default {
  title: '가져오기',
  titles: {
    csv: 'CSV 가져오기',
    photo: '선반 사진',
    apple: 'Apple Music',
    youtube: 'YouTube Music'
  },
  backToCrate: '음반 목록으로',
  rowNumber: '{{number}}행',
  set: '세트',
  justMatched: '방금 찾은 음반',
  showAll: '{{count, number}}개 모두 보기',
  expiry: 'YouTube에서 받은 이 곡 목록은 {{date}}에 삭제돼요. 음반과 세트는 그대로 남아요.',
  phases: {
    saving: '음반 추가 중',
    matching: '곡이 실린 앨범 찾는 중',
    enriching: '커버와 수록곡 찾는 중'
  },
  progress: {
    canLeave: '이 화면을 나가도 가져오기는 계속돼요.',
    allSaved_other: '{{count, number}}장 모두 음반 목록에 들어갔어요. 이 화면을 나가도 돼요.'
  },
  figures: {
    added: '추가',
    duplicate: '중복',
    notAdded: '제외'
  },
  lists: {
    added: '추가한 음반',
    notFound: '정보를 못 찾은 음반',
    unmatched: '앨범을 못 찾은 곡',
    lookupFailed: '확인하지 못한 곡',
    skipped: '건너뜀',
    warning: '확인 필요',
    overLimit: '한도 초과',
    pending: '아직 안 가져옴',
    duplicate: '이미 있는 음반',
    merged: '같은 앨범 중복'
  },
  lookupStatuses: {
    matched: '커버와 수록곡을 찾았어요',
    pending: '커버와 수록곡을 기다리는 중',
    unmatched: '직접 찾아보기',
    skipped: '정보를 찾지 않았어요'
  },
  emptyList: {
    title: '모두 정리했어요',
    text: '이 목록에 남은 항목이 없어요.'
  },
  missing: {
    title: '삭제된 기록이에요',
    text: '가져오기 기록은 삭제됐지만 음반은 목록에 그대로 있어요.'
  },
  banners: {
    failed: '가져오기가 도중에 멈췄어요. 이미 추가한 음반은 그대로 있어요.',
    cancelled: '가져오기를 중지했어요.',
    resume: '이어서 하기',
    overLimit: '무료 플랜 한도를 넘어 {{count, number}}개는 추가하지 못했어요.',
    capacity: '무료 플랜에서는 {{count, number}}장 더 담을 수 있어요. 나머지는 기록에 남아 나중에 추가할 수 있어요.',
    addRest: '지금 추가',
    lookupFailed_other: '음악 서비스가 응답하지 않아 {{count, number}}곡을 확인하지 못했어요.',
    noSet: '음반은 추가했지만 세트에는 담지 못했어요. {{reason}}',
    offline: '오프라인이에요. 가져오려면 인터넷에 연결해 주세요.',
    offlineProgress: '오프라인이에요. 가져오기는 계속되고, 다시 연결되면 화면에 반영돼요.'
  },
  cancelImport: {
    label: '가져오기 중지',
    title: '가져오기를 중지할까요?',
    text: '이미 추가한 음반은 그대로 남지만 커버나 수록곡이 없을 수 있어요. 나중에 이어서 할 수 있어요.',
    cancel: '계속 가져오기'
  },
  deleteImport: {
    label: '기록에서 삭제',
    title: '기록에서 삭제할까요?',
    text: '가져오기 기록만 삭제돼요. 음반과 세트는 그대로 남아요.',
    cancel: '그대로 두기'
  },
  fix: {
    title: '직접 추가',
    songText: '‘{{name}}’ 곡이 실린 앨범을 알려 주세요.',
    recordText: '아티스트와 앨범 제목을 입력하면 커버와 수록곡을 찾아 드려요.',
    added: '‘{{title}}’ 음반을 추가했어요.'
  },
  history: {
    title: '가져오기 기록',
    addedCount: '{{count, number}}장 추가',
    notAddedCount: '{{count, number}}개 제외',
    failed: '실패',
    cancelled: '중지됨',
    emptyTitle: '아직 기록이 없어요',
    emptyText: '스프레드시트, 플레이리스트, 선반 사진으로 음반을 한꺼번에 가져와 보세요.',
    importCsv: 'CSV 가져오기'
  },
  csv: {
    introTitle: '컬렉션을 한 번에',
    introText: '한 번에 20,000장까지 가져와요. 저장하기 전에 미리 볼 수 있어요.',
    chooseFile: '파일 선택',
    chooseAnotherFile: '다른 파일 선택',
    formats: '가져올 수 있는 파일',
    spreadsheet: 'CSV로 저장한 스프레드시트',
    spreadsheetHint: '아티스트와 앨범 제목은 필수예요. 연도, 장르, BPM, 선반 위치, 바코드는 선택이에요.',
    discogs: 'Discogs에서 내보낸 파일',
    discogsHint: 'discogs.com의 Collection에서 Export를 선택하세요.',
    file: '파일',
    records: '음반',
    skippedRows: '건너뛸 행',
    moreRows: '외 {{count, number}}개',
    columns: '열 연결',
    firstRowIsHeader: '첫 행은 머리글',
    columnNumber: '{{number}}번째 열',
    chooseColumn: '열을 선택하세요',
    noColumn: '없음',
    text: '글자',
    encoding: '인코딩',
    encodingHint: '글자가 깨져 보이면 바꿔 보세요.',
    detectEncoding: '자동',
    submit_other: '{{count, number}}장 가져오기'
  },
  encodings: {
    'UTF-8': '대부분의 앱',
    CP949: '한국어 Excel',
    Shift_JIS: '일본어 Excel',
    'EUC-JP': '오래된 일본어 시스템',
    'Windows-1252': '서유럽어 Excel (Windows)',
    Macintosh: '서유럽어 Excel (Mac)',
    'UTF-16': '유니코드 텍스트, rekordbox'
  },
  fields: {
    artist: '아티스트',
    title: '앨범 제목',
    year: '발매 연도',
    genre: '장르',
    bpm: 'BPM',
    shelfLocation: '선반 위치',
    barcode: '바코드',
    discogsId: 'Discogs ID'
  },
  reasons: {
    missingArtist: '아티스트가 없어요',
    missingTitle: '앨범 제목이 없어요',
    tooManyFields: '열이 너무 많아요. 이름에 따옴표 없는 쉼표가 있는지 확인하세요.',
    unbalancedQuotes: '따옴표 짝이 맞지 않아요',
    textTooLong: '아티스트나 제목이 너무 길어요',
    unreadableText: '글자가 깨졌어요. 인코딩을 바꿔 보세요.',
    aboveHeader: '머리글보다 위에 있어요',
    repeatedHeader: '머리글이 반복된 행이에요',
    totalRow: '합계 행이에요',
    noAlbum: '앨범 정보가 없어요',
    privateVideo: '비공개 동영상',
    deletedVideo: '삭제된 동영상'
  },
  warnings: {
    invalidValue: '{{field}}: 읽을 수 없어 비워 둬요 ({{value}})',
    roundedNumber: '{{field}}: 스프레드시트에서 반올림돼 비워 둬요 ({{value}})',
    textTooLong: '{{field}}: 너무 길어 비워 둬요',
    unreadableText: '{{field}}: 글자가 깨져 비워 둬요',
    joinedLines: '{{field}}: 여러 줄을 한 줄로 합쳐요'
  },
  playlist: {
    intro: '곡이 실린 앨범을 음반 목록에 추가하고, 플레이리스트를 세트로 만들어요.',
    link: '플레이리스트 링크',
    linkHints: {
      apple: 'Apple Music에서 플레이리스트를 열고 공유를 눌러 링크를 복사하세요.',
      youtube: 'YouTube Music에서 공개 또는 일부 공개 재생목록을 열고 공유를 눌러 링크를 복사하세요.'
    },
    submit: '플레이리스트 가져오기',
    freeAppleImport: '무료 플랜에서는 Apple Music을 한 번 가져올 수 있어요. 실패하면 차감되지 않아요.',
    ownPlaylists: '내 재생목록',
    connectHint: '비공개 재생목록도 고를 수 있어요. Cueslip은 읽기만 해요.',
    connect: 'YouTube 계정 연결',
    disconnect: '계정 연결 해제',
    noPlaylists: '이 계정에는 재생목록이 없어요.',
    songCount_other: '{{count, number}}곡',
    youtubeNotice: 'Cueslip은 YouTube API 서비스를 사용해요. 가져오면 YouTube 서비스 약관에 동의하게 돼요.',
    youtubeTerms: 'YouTube 서비스 약관',
    googlePrivacy: 'Google 개인정보처리방침'
  }
}
