export default {
  trackCount_other: '{{count, number}}곡',
  sources: {
    apple: 'Apple Music',
    deezer: 'Deezer',
    discogs: 'Data provided by Discogs'
  },
  typeIn: {
    title: '직접 입력',
    artist: '아티스트',
    albumTitle: '앨범 제목',
    submit: '음반 목록에 추가',
    hint: '다음 음반을 입력하는 동안 커버, 발매 연도, 수록곡을 찾아 드려요.',
    barcodeHint: '바코드 {{barcode}}도 함께 저장돼요.',
    view: '보기',
    justAdded: '방금 추가한 음반',
    earlier: '앞서 추가한 음반',
    findMatch: '음반 정보 찾기'
  },
  lookup: {
    searching: '정보를 찾는 중…',
    offline: '오프라인으로 저장됨',
    retrying: '입력한 대로 저장됨',
    unmatched: '일치하는 음반 없음'
  },
  lookupHelp: {
    offline: '다시 연결되면 커버와 수록곡을 채워 드려요.',
    retrying: '음악 서비스가 응답하지 않아요. 커버와 수록곡은 나중에 다시 찾아볼게요.',
    unmatched: '입력한 그대로 저장했어요. 손님도 바로 신청할 수 있어요.'
  },
  search: {
    title: '검색해서 추가',
    field: '아티스트 또는 앨범',
    catalog: '검색 범위',
    allCatalogs: '전체',
    discogsOnly: 'Discogs의 LP',
    addAlbum: '{{artist}}의 {{title}} 추가',
    added: '‘{{title}}’ 음반을 추가했어요.',
    inCrate: '보유 중',
    failed: '검색하지 못했어요',
    showMore: '더 보기',
    noNewAlbums: '더 불러온 결과는 모두 위에 있는 앨범이에요.',
    start: {
      title: '음반을 찾아보세요',
      text: '아티스트나 앨범 이름으로 검색하면 커버와 수록곡까지 함께 가져와요.'
    },
    empty: {
      title: '검색 결과가 없어요'
    },
    offline: {
      title: '오프라인 상태예요',
      text: '검색하려면 인터넷 연결이 필요해요. 직접 입력은 지금도 할 수 있어요.'
    }
  },
  barcode: {
    title: '바코드',
    field: '바코드 번호 직접 입력',
    placeholder: '숫자 12~13자리',
    submit: '바코드로 찾기',
    empty: {
      title: '스캔한 음반이 없어요',
      text: '음반을 한 장씩 이어서 비추면 바로 음반 목록에 들어가요.'
    }
  },
  camera: {
    aim: '바코드를 비춰 주세요',
    torch: '손전등',
    refused: '스캔하려면 카메라 권한이 필요해요. 아래에 바코드 번호를 입력해도 돼요.',
    allow: '카메라 허용',
    unavailable: '사용할 수 있는 카메라가 없어요. 아래에 바코드 번호를 입력해 주세요.',
    failed: '카메라에 문제가 생겼어요.'
  },
  scan: {
    queued: '찾는 중…',
    offline: '저장됨 · 연결되면 추가해요',
    added: '추가됨',
    duplicate: '이미 있는 음반',
    unmatched: '일치하는 음반 없음',
    failed: '추가하지 못했어요',
    remove: '스캔한 바코드 {{barcode}} 삭제'
  },
  match: {
    title: '음반 정보 선택',
    editByHand: '직접 수정',
    pickChanges: '이 앨범에서 가져올 항목을 골라 주세요.',
    noChanges: '이미 이 앨범과 정보가 같아요.',
    removed: '더 이상 제공되지 않는 앨범이에요. 다른 앨범을 골라 주세요.',
    none: '없음',
    confirm: '이 정보 사용',
    updated: '음반 정보를 바꿨어요.',
    changes: {
      name: '아티스트와 제목',
      cover: '커버',
      year: '발매 연도',
      genre: '장르',
      tracks: '수록곡',
      bpm: 'BPM',
      aliases: '다른 표기'
    }
  }
}
