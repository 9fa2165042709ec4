export default {
  title: '라이너 노트',
  genre: '장르',
  decade: '연대',
  bpm: 'BPM',
  otherGenres: '기타',
  bpmRange: '{{start}}~{{end}} BPM',
  cueCount_other: '신청 {{count, number}}회',
  noValues: '아직 이 정보가 있는 음반이 없어요.',
  mostCued: '많이 신청된 음반',
  noCues: '손님이 신청하기 시작하면 상위 10장이 표시돼요.',
  allTime: '전체 기간',
  nights: '운영일',
  cues: '신청',
  noNights: '첫 밤을 마감하면 추이가 표시돼요.',
  byMonth: '월별 신청',
  byHour: '붐비는 시간',
  deeper: '더 자세히',
  locked: 'Pro에서는 지난 모든 밤, 전체 추이, 붐비는 시간, 신청된 적 없는 음반, 손님별 통계를 볼 수 있어요.',
  empty: {
    title: '아직 노트가 없어요',
    text: '음반을 추가하면 장르, 연대, 템포별로 볼 수 있어요.'
  },
  guests: {
    title: '손님 통계',
    emptyTitle: '아직 손님이 없어요',
    emptyText: '곡을 신청한 손님이 여기에 표시돼요.'
  },
  neverCued: {
    title: '신청된 적 없는 음반',
    emptyTitle: '빠진 음반이 없어요',
    emptyText: '모든 음반이 한 번 이상 신청됐어요.'
  }
}
