export default {
  title: '메시지',
  unreadLabel_other: '메시지, 안 읽음 {{count}}개',
  booth: '부스',
  boothPreview: '부스: {{text}}',
  message: '메시지 입력',
  send: '보내기',
  mute: '차단',
  unmute: '차단 해제',
  muted: '차단됨',
  muteGuest: '{{nickname}} 님 차단',
  muteText: '이 손님의 신청곡과 메시지를 받지 않아요. 메시지 화면에서 해제할 수 있어요.',
  passCues_other: '대기 중인 {{count}}곡도 넘기기',
  mutedToast: '{{nickname}} 님을 차단했어요',
  mutedBanner: '이 손님은 신청하거나 메시지를 보낼 수 없어요.',
  empty: {
    title: '메시지가 없어요',
    text: '손님이 부스에 보낸 메시지가 여기에 표시돼요.',
    threadText: '보낸 메시지는 이 손님의 화면에 표시돼요.'
  },
  quickReplies: {
    greatPick: '좋은 선곡이에요.',
    comingUp: '곧 틀어 드릴게요.',
    notTonight: '오늘 분위기와는 조금 달라서 다음에 틀게요.',
    cannotFind: '지금은 그 음반을 찾을 수 없네요.',
    thanks: '감사합니다!',
    notInCrate: '아쉽지만 그 음반은 없어요.',
    comeOver: '부스로 와 주세요.'
  }
}
