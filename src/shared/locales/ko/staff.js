export default {
  title: '스태프',
  text: '최대 {{maxCount}}명이 각자 휴대폰으로 ‘신청곡’과 ‘오늘 밤’ 화면을 쓸 수 있어요. 음반과 플랜은 운영자만 바꿀 수 있어요.',
  emptyTitle: '아직 스태프가 없어요',
  venuesOnly: '매장 전용',
  dj: {
    title: '매장 전용 기능이에요',
    text: 'DJ 부스에서는 스태프를 초대할 수 없어요. 내 기기라면 몇 대에서든 로그인할 수 있어요.'
  },
  seats: '스태프 {{usedCount}} / {{maxCount}}명',
  statuses: {
    active: '활동 중',
    invited: '초대 수락 대기 중',
    suspended: '일시 중지'
  },
  invite: '스태프 초대',
  inviteHint: '이 이메일로만 참여할 수 있어요. 다음 단계에서 초대를 직접 보내 주세요.',
  inviteAndShare: '초대하고 공유하기',
  inviteMessage: 'Cueslip에서 {{boothName}}의 스태프로 초대받았어요. Cueslip 앱을 열어 ‘스태프로 참여하기’를 누르고 이 이메일로 가입해 주세요: {{email}}',
  openInvite: '대기 중인 초대',
  shareInvite: '초대 다시 공유하기',
  cancelInvite: '초대 취소',
  remove: {
    title: '스태프에서 내보낼까요?',
    text: '{{email}} 계정의 권한이 바로 사라져요. 나중에 다시 초대할 수 있어요.',
    confirm: '내보내기'
  }
}
