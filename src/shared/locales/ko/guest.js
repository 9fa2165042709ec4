export default {
  common: {
    close: '닫기',
    loading: '불러오는 중',
    browse: '음반 둘러보기',
    tooLong: '{{count}}자 이내로 입력해 주세요.'
  },
  boothNotFound: {
    title: '부스를 찾을 수 없어요',
    text: '운영이 끝난 부스이거나 주소가 잘못됐어요. QR 코드를 다시 스캔하거나 직원에게 문의해 주세요.'
  },
  pageFailed: {
    title: '바늘이 튀었어요',
    text: '페이지를 불러오지 못했어요. 이미 보낸 신청곡은 그대로 있어요.',
    action: '새로고침'
  },
  header: {
    open: '신청 받는 중',
    closed: '신청 마감',
    language: '언어',
    chime: '내 신청곡이 나올 때 알림음',
    tip: '팁'
  },
  tabs: {
    label: '메뉴',
    crate: '음반',
    status: '내 신청곡',
    chat: '부스',
    unread: '읽지 않은 메시지 {{count}}개'
  },
  banners: {
    reconnecting: '다시 연결하는 중…',
    storageBlocked: '이 브라우저에는 정보가 저장되지 않아요. 신청곡을 확인하려면 페이지를 열어 두세요.',
    opensAt: '지금은 신청을 받지 않아요. {{time}}부터 신청할 수 있어요.'
  },
  crate: {
    searchLabel: '아티스트, 앨범, 곡 검색',
    search: '음반 검색',
    searchCount_other: '음반 {{count, number}}장에서 검색',
    clearSearch: '검색어 지우기',
    random: '아무 음반이나 골라 보기',
    filters: '장르와 연대',
    all: '전체',
    decade: '{{decade}}년대',
    records: '음반',
    resultCount_other: '음반 {{count, number}}장',
    waitingMark: '대기 {{position}}번',
    playingMark: '재생 중',
    playedMark: '오늘 나온 음반',
    emptyTitle: '아직 음반이 없어요',
    emptyText: '오늘 밤 신청할 수 있는 음반을 준비하고 있어요. 잠시 후 다시 확인해 주세요.',
    askBooth: '부스에 물어보기',
    noResultsTitle: '찾는 음반이 없어요',
    noResultsText: '다른 검색어를 입력하거나 필터를 줄여 보세요.',
    showAll: '전체 음반 보기'
  },
  record: {
    side: '{{side}}면',
    tracks: '수록곡',
    anyTrack: '부스 추천곡으로',
    noTracks: '수록곡 정보가 없는 음반이에요. 듣고 싶은 곡을 메모에 적거나 부스에 맡겨 주세요.',
    playPreview: '{{title}} 미리 듣기',
    stopPreview: '{{title}} 미리 듣기 정지',
    previewFailed: '미리 듣기를 재생할 수 없어요.',
    sources: {
      apple: 'Apple Music에서 듣기',
      deezer: 'Deezer에서 듣기',
      discogs: 'Discogs 제공 정보'
    },
    note: '부스에 남길 메모',
    notePlaceholder: '메모 남기기 (선택)',
    cue: '‘{{title}}’ 신청',
    sending: '보내는 중…',
    cuesLeft_other: '오늘 밤 {{count}}곡 중 {{remainingCount}}곡 남았어요',
    notFoundTitle: '오늘은 없는 음반이에요'
  },
  nickname: {
    title: '어떻게 불러 드릴까요?',
    label: '닉네임',
    placeholder: '창가 자리, 4번 테이블…',
    hint: '부스에만 보여요.',
    required: '닉네임을 입력해 주세요.',
    submit: '계속',
    change: '변경',
    current: '내 닉네임: {{nickname}}'
  },
  nowPlaying: {
    title: '재생 중',
    announcement: '재생 중: {{artist}}의 {{title}}',
    heart: '이 곡에 하트 보내기',
    heartHint: '두 번 탭해서 하트',
    hearted: '하트를 보냈어요'
  },
  status: {
    yourCue: '내 신청곡',
    position: '번째 순서',
    wait: '약 {{count}}분 후',
    upNext: '다음 곡',
    playing: '지금 나와요',
    playingText: '신청한 음반이 턴테이블에 올라갔어요',
    played: '재생 완료',
    heartCount_other: '하트 {{count, number}}개를 받았어요',
    playedText: '좋은 선곡 고마워요',
    passed: '다음 기회에',
    passReasons: {
      operator: '이번 곡은 부스에서 넘겼어요',
      recordDeleted: '이 음반은 목록에서 빠졌어요',
      sessionEnded: '순서가 오기 전에 오늘 밤이 마감됐어요'
    },
    you: '나',
    booth: '부스',
    share: '공유',
    cancel: '신청 취소',
    cancelTitle: '신청을 취소할까요?',
    cancelText: '‘{{title}}’ 신청이 대기열에서 빠져요.',
    cancelConfirm: '취소하기',
    cancelKeep: '그대로 두기',
    emptyTitle: '아직 신청곡이 없어요',
    emptyText: '음반을 고르면 여기에서 순서를 확인할 수 있어요.',
    queue: '대기열',
    playedTonight: '오늘 밤 나온 곡',
    yours: '내 신청',
    showAll: '{{count, number}}곡 모두 보기'
  },
  badges: {
    title: '배지',
    earned: '배지 획득!',
    notEarned: '아직 받지 못했어요',
    firstSpin: {
      name: '첫 스핀',
      goal: '신청곡이 처음으로 나오면 받아요.',
      praise: '첫 신청곡이 나왔어요.'
    },
    deepCut: {
      name: '숨은 명곡',
      goal: '신청된 적이 한 번 이하인 음반이 내 신청으로 나오면 받아요.',
      praise: '아는 사람만 아는 음반을 찾아냈어요.'
    },
    crowdPleaser: {
      name: '모두의 노래',
      goal: '신청곡 하나로 하트 10개를 받으면 받아요.',
      praise: '모두가 내 선곡을 좋아했어요.'
    }
  },
  alerts: {
    playing: '신청곡이 나오고 있어요!',
    message: '부스에서 온 메시지'
  },
  chat: {
    messages: '메시지',
    field: '메시지 입력',
    send: '보내기',
    unread: '새 메시지',
    emptyTitle: '부스에 말 걸어 보세요',
    emptyText: '지금 나오는 곡을 묻거나 추천을 부탁해 보세요. 부스만 볼 수 있어요.'
  },
  storyCard: {
    title: '스토리 카드',
    headline: '방금\n신청했어요',
    imageLabel: '스토리 카드: {{title}} 신청',
    longPress: '카드를 길게 눌러 저장한 뒤 스토리에 올려 보세요.'
  },
  display: {
    scan: '스캔하고 신청하세요',
    scanToBrowse: '스캔하고 음반을 둘러보세요',
    closedTitle: '함께 들어 주셔서 고마워요',
    qrLabel: '손님 페이지 QR 코드',
    idleTitle: '어떤 곡을 틀까요?',
    emptyQueue: '대기 중인 곡이 없어요. 다음 곡을 골라 주세요.',
    more: '외 {{count, number}}곡'
  },
  errors: {
    UNKNOWN: '문제가 생겼어요. 다시 시도해 주세요.',
    NETWORK_UNAVAILABLE: '연결할 수 없어요. 네트워크를 확인하고 다시 시도해 주세요.',
    RATE_LIMITED: '요청이 너무 많아요. 1분 뒤에 다시 시도해 주세요.',
    SIGN_IN_QUOTA_REACHED: '이 와이파이로 접속한 사람이 너무 많아요. 모바일 데이터로 바꿔서 다시 시도해 주세요.',
    BOOTH_NOT_FOUND: '더 이상 운영하지 않는 부스예요.',
    WINDOW_CLOSED: '지금은 신청을 받지 않아요.',
    CAP_REACHED: '오늘 밤 신청 횟수를 모두 썼어요.',
    DUPLICATE_CUE: '이미 대기 {{position}}번에 올라 있는 음반이에요.',
    ALREADY_PLAYED: '오늘 밤 이미 나온 음반이에요. 다른 음반을 골라 주세요.',
    GUEST_MUTED: '지금은 신청곡이나 메시지를 보낼 수 없어요.',
    QUEUE_FULL: '대기열이 가득 찼어요. 몇 곡 지난 뒤에 다시 신청해 주세요.',
    RECORD_NOT_OPEN: '오늘 밤에는 신청할 수 없는 음반이에요.',
    RECORD_NOT_FOUND: '목록에서 빠진 음반이에요.',
    TRACK_NOT_FOUND: '목록에서 빠진 곡이에요. 다른 곡을 골라 주세요.',
    CUE_STATUS_CHANGED: '부스에서 이미 처리한 곡이에요.',
    SESSION_ENDED: '오늘 밤은 마감했어요.'
  }
}
