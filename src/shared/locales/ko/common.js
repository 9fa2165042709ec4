export default {
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  save: '저장',
  done: '완료',
  delete: '삭제',
  edit: '수정',
  retry: '다시 시도',
  undo: '되돌리기',
  loading: '불러오는 중',
  clearSearch: '검색어 지우기',
  openSettings: '설정 열기',
  seePro: 'Pro 알아보기',
  bpm: '{{bpm}} BPM',
  tabs: {
    cue: '신청곡',
    crate: '음반',
    tonight: '오늘 밤',
    notes: '노트',
    settings: '설정'
  },
  validation: {
    required: '입력해 주세요.',
    tooLong: '너무 길어요.',
    invalid: '입력한 내용을 확인해 주세요.'
  },
  discard: {
    title: '변경 내용을 버릴까요?',
    text: '입력한 내용이 아직 저장되지 않았어요.',
    confirm: '버리기',
    cancel: '계속 수정'
  }
}
