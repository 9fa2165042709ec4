export default {
  title: '오늘 밤',
  setList: '세트리스트',
  shareCard: '카드 공유',
  played: '재생',
  guests_other: '손님',
  hearts_other: '하트',
  lastNight: '최근 기록 · {{date}}',
  empty: {
    title: '아직 튼 음반이 없어요',
    text: '음반을 틀 때마다 세트리스트에 쌓여요.',
    action: '신청곡 보기'
  },
  end: {
    action: '오늘 밤 마감',
    title: '오늘 밤을 마감할까요?',
    text: '신청을 마감하고, 손님별 신청 횟수는 다음에 새로 시작해요.',
    waiting_other: '아직 {{count}}곡이 대기 중이에요. 신청한 손님에게 마감을 알려 드려요.',
    summaryTitle: '오늘 밤도 수고하셨어요'
  },
  history: {
    title: '지난 기록',
    playedCount_other: '{{count, number}}곡 재생',
    guestCount_other: '손님 {{count, number}}명',
    emptyTitle: '지난 기록이 없어요',
    emptyText: '마감한 밤이 여기에 보관돼요.',
    lockedTitle: '모든 밤의 기록',
    lockedText: '무료 플랜에서는 가장 최근 기록만 볼 수 있어요. 이전 기록도 보관되며 Pro에서 모두 열려요.'
  },
  card: {
    recordCount_other: '{{count}}곡',
    label: '카드 {{number}}/{{total}}',
    share_other: '카드 {{count}}장 공유',
    shareText: '텍스트로 공유'
  }
}
