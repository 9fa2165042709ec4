export default {
  title: '음반 목록',
  recordCount_other: '음반 {{count, number}}장',
  missingText: '다른 기기에서 삭제했을 수 있어요.',
  empty: {
    title: '첫 음반을 추가해 보세요',
    text: '바코드를 스캔하거나 선반을 찍거나, 소장 목록을 한 번에 가져오세요.',
    goToCrate: '음반 목록으로'
  },
  notLoaded: {
    title: '불러오지 못했어요',
    offline: '한 번만 연결해서 내려받으면 오프라인에서도 열려요.',
    error: '서버가 응답하지 않아요. 자동으로 다시 시도하고 있어요.'
  },
  noResults: {
    title: '찾는 음반이 없어요',
    text: '검색어를 줄이거나 다른 표기로 찾아보세요.',
    action: '전체 보기'
  },
  list: {
    title: '음반',
    search: '아티스트, 앨범, 곡',
    scan: '바코드 스캔',
    sortBy: '정렬',
    index: '색인',
    decade: '{{decade}}년대',
    genres_other: '장르 {{count, number}}개',
    removeFilter: '필터 해제: {{label}}'
  },
  sorts: {
    recent: '최근',
    artist: '아티스트',
    title: '제목',
    year: '연도',
    bpm: 'BPM'
  },
  status: {
    hidden: '손님에게 숨김',
    readOnly: '읽기 전용'
  },
  fields: {
    title: '앨범 제목',
    artist: '아티스트',
    year: '발매 연도',
    genre: '장르',
    bpm: 'BPM',
    shelfLocation: '선반 위치',
    barcode: '바코드',
    aliases: '다른 표기',
    tracks: '수록곡',
    coverUrl: '커버',
    isAvailable: '손님에게 공개'
  },
  add: {
    button: '추가',
    title: '음반 추가',
    usage: '무료 플랜 {{maxCount}}장 중 {{recordCount, number}}장',
    barcode: {
      label: '바코드',
      detail: '재킷을 연달아 스캔해요'
    },
    search: {
      label: '검색',
      detail: 'Apple Music과 Deezer에서 찾아요'
    },
    shelfPhoto: {
      label: '선반 사진',
      detail: '꽂혀 있는 음반을 한 번에 읽어요'
    },
    csv: {
      label: 'CSV',
      detail: 'Discogs나 스프레드시트 파일'
    },
    typeIn: {
      label: '직접 입력',
      detail: '커버와 수록곡은 자동으로 찾아요'
    },
    youtube: {
      label: 'YouTube Music 재생목록',
      detail: '링크나 내 계정에서 가져와요'
    },
    apple: {
      label: 'Apple Music 플레이리스트',
      detail: '공유 링크로 가져와요'
    },
    history: '가져오기 기록'
  },
  selection: {
    start: '음반 선택',
    count_other: '{{count, number}}장 선택',
    all: '전체 선택',
    none: '선택 해제',
    addToSet: '세트에 추가',
    shelf: '선반',
    shelfTitle: '선반 위치 지정',
    shelfHint: '비워 두면 위치가 지워져요.',
    remove: '빼기',
    removed_other: '세트에서 {{count, number}}장을 뺐어요'
  },
  deletion: {
    title_other: '음반 {{count, number}}장을 삭제할까요?',
    text_other: '음반 목록과 모든 세트에서 사라지고, 대기 중인 신청곡은 넘겨요. 되돌릴 수 없어요.',
    confirm_other: '{{count, number}}장 삭제',
    done_other: '음반 {{count, number}}장을 삭제했어요'
  },
  sync: {
    offline: '오프라인이에요. 수정한 내용은 다시 연결되면 전송돼요.',
    waiting_other: '오프라인이에요. 수정 {{count, number}}건이 전송을 기다려요.',
    sending_other: '수정 {{count, number}}건을 보내는 중…',
    refused_other: '수정 {{count, number}}건이 저장되지 않았어요.',
    review: '확인',
    downloading: '나머지 음반을 아직 내려받는 중이에요.'
  },
  readOnly: {
    records_other: '무료 플랜은 {{recordCount}}장까지라 최근 {{count, number}}장은 읽기 전용이에요. 신청은 계속 받아요.',
    record: '읽기 전용이에요. 무료 플랜은 먼저 추가한 {{recordCount}}장만 수정할 수 있어요. 신청과 삭제는 가능해요.',
    sets_other: '무료 플랜은 세트 {{setCount}}개까지라 최근 {{count, number}}개는 읽기 전용이에요. 공개는 할 수 있어요.',
    set: '읽기 전용이에요. 무료 플랜은 먼저 만든 세트 {{setCount}}개만 수정할 수 있어요. 공개와 삭제는 가능해요.'
  },
  record: {
    title: '음반',
    missing: '목록에 없는 음반이에요',
    shelf: '선반',
    lookupPending: '커버, 연도, 수록곡을 찾고 있어요.',
    unmatched: '일치하는 앨범이 없어 입력한 대로 저장했어요.',
    editTracks: '수록곡 수정',
    addTracks: '수록곡 추가',
    guests: '손님',
    availabilityHint: '빌려줬거나 손상됐다면 꺼 두세요.',
    noSets: '들어 있는 세트 없음',
    details: '정보',
    added: '추가한 날',
    sources: {
      apple: 'Apple Music에서 듣기',
      deezer: 'Deezer 제공 정보',
      discogs: 'Data provided by Discogs'
    },
    manage: '관리',
    chooseMatch: '다른 앨범 정보 선택',
    delete: '음반 삭제'
  },
  cover: {
    change: '커버 바꾸기',
    take: '사진 찍기',
    choose: '사진 선택',
    remove: '커버 삭제',
    uploading: '커버 올리는 중…',
    saved: '커버를 바꿨어요',
    permissionDenied: '커버를 추가하려면 카메라와 사진 접근을 허용해 주세요.'
  },
  form: {
    title: '음반 수정',
    invalidYear: '1973처럼 입력해 주세요.',
    bpmHint: '직접 입력하거나 박자에 맞춰 탭하세요.',
    invalidBpm: '{{min}}~{{max}} 사이로 입력해 주세요.',
    tapTempo: '탭 템포',
    shelfHint: '신청곡에 표시되고, 손님에게는 보이지 않아요.',
    aliasesHint: '한 줄에 하나씩 적으면 검색에 쓰여요. 예: The Beatles → 비틀즈',
    invalidAliases: '짧은 이름으로 {{maxCount}}개까지 입력해 주세요.'
  },
  tracks: {
    trackTitle: '곡 제목',
    position: '면·번호',
    duration: '길이',
    invalidPosition: '다른 곡과 겹치지 않게 짧게 입력해 주세요.',
    invalidDuration: '4:14처럼 입력해 주세요.',
    untitled: '제목 없음',
    add: '곡 추가',
    startSide: '{{side}}면 시작',
    moveUp: '위로 이동',
    moveDown: '아래로 이동',
    remove: '곡 삭제',
    emptyTitle: '수록곡이 없어요',
    emptyText: '수록곡을 넣으면 손님이 원하는 곡을 고를 수 있어요.'
  },
  edits: {
    title: '전송 안 된 수정',
    waiting: '대기 중',
    refused: '저장 안 됨',
    types: {
      addRecord: '음반 추가',
      updateRecords: '음반 수정',
      deleteRecords: '음반 삭제',
      createSet: '새 세트',
      renameSet: '세트 이름 변경',
      addSetRecords: '세트에 추가',
      removeSetRecords: '세트에서 빼기',
      deleteSet: '세트 삭제',
      unreadable: '손상된 수정'
    },
    unreadableReason: '이 기기에 저장된 수정 내용을 읽을 수 없어요. 최근에 바꾼 내용을 확인하고 다시 수정해 주세요.',
    emptyTitle: '모두 전송했어요',
    emptyText: '이 기기에 대기 중인 수정이 없어요.'
  },
  sets: {
    title: '세트',
    new: '새 세트',
    name: '세트 이름',
    nameHint: '예: 시티팝, 비 오는 일요일',
    create: '세트 만들기',
    created: '세트를 만들었어요',
    choose: '세트 선택',
    wholeCrate: '전체 음반',
    open: '오늘 밤 공개',
    openNamed: '오늘 밤 공개: {{name}}',
    isOpen: '손님에게 공개 중',
    hint: '손님은 공개 중인 음반만 보고 신청할 수 있어요. 이미 받은 신청곡은 그대로 남아요.',
    offline: '오프라인이에요. 세트 수정은 되지만 공개하려면 연결이 필요해요.',
    emptyTitle: '아직 세트가 없어요',
    emptyText: '음반을 테마별로 묶어 두고, 그날 밤엔 그 세트만 손님에게 공개해 보세요.'
  },
  set: {
    title: '세트',
    missing: '없는 세트예요',
    options: '세트 메뉴',
    addRecords: '이 세트에 음반 추가',
    chooseRecords: '음반 고르기',
    addCount_other: '{{count, number}}장 추가',
    emptyTitle: '비어 있는 세트예요',
    emptyText: '음반 목록에서 넣을 음반을 골라 보세요.',
    nothingToAddTitle: '추가할 음반이 없어요',
    nothingToAddText: '음반 목록에 다른 음반이 없어요.',
    rename: '세트 이름 바꾸기',
    delete: '세트 삭제',
    deleteTitle: '세트를 삭제할까요?',
    deleteText: '들어 있던 음반은 음반 목록에 그대로 남아요.',
    deleteOpenTitle: '공개 중인 세트를 삭제할까요?',
    deleteOpenText: '손님들이 이 세트에서 고르고 있어요. 삭제하면 전체 음반이 공개돼요.',
    deleteOpenConfirm: '삭제하고 전체 공개'
  }
}
