export default {
  printer: {
    title: '프린터',
    status: {
      ready: '준비됨',
      failing: '확인 필요',
      unpaired: '연결 안 됨',
      needsPro: 'Pro',
      needsVenue: '매장 전용'
    },
    lockedTitle: '신청곡을 종이로',
    needsPro: 'Pro에서는 신청곡이 들어올 때마다 선반 위치와 손님 메모가 영수증 프린터로 출력돼요.',
    needsVenue: '신청서 출력은 매장용 Pro 기능이에요. DJ 부스에서는 사용할 수 없어요.',
    intro: '새 신청곡이 들어오면 신청서가 출력돼요. 이 기기와 같은 네트워크에 있는 ESC/POS 영수증 프린터를 연결하세요.',
    address: '프린터 주소',
    addressHint: 'FEED 버튼을 누른 채 전원을 켜면 대부분 IP 주소가 출력돼요.',
    addressInvalid: '192.168.1.50 형식으로 입력해 주세요.',
    paperWidth: '용지 폭',
    paperWidthValue: '{{widthMm}}mm',
    pair: '연결하고 테스트 출력',
    printTest: '테스트 출력',
    testSent: '테스트 신청서를 보냈어요.',
    localNetworkHint: '로컬 네트워크 권한도 켜져 있어야 해요.',
    pairedTitle: '이 기기에 연결됨',
    change: '프린터·용지 변경',
    unpair: '연결 해제',
    unpairTitle: '연결을 해제할까요?',
    unpairText: '이 기기에서 새 신청곡이 더 이상 출력되지 않아요.',
    keepOpen: '출력하려면 이 기기에서 Cueslip을 열어 두세요. 닫혀 있는 동안 놓친 신청서는 돌아와서 출력할 수 있어요.',
    printsWhileLocked: '영업 중에는 화면이 잠겨 있어도 이 기기에서 계속 출력돼요.',
    sampleTitle: '신청서 예시'
  },
  sample: {
    nickname: '올빼미',
    note: '창가 자리에서 신청해요.'
  },
  ticket: {
    shelf: '선반 {{shelfLocation}}',
    testTitle: '테스트 출력',
    testText: '신청곡이 여기로 출력돼요.',
    printing: '출력 중…',
    unprinted: '출력 안 됨',
    reprint: '다시 출력',
    unprintedCount_other: '출력되지 않은 신청서가 {{count, number}}장 있어요.',
    printAll: '출력',
    skipAll: '출력하지 않고 닫기'
  },
  live: {
    waiting: '대기',
    waitingCount: '{{waitingCount, number}}곡 대기',
    updated: '{{time}} 기준',
    channelName: '재생 중인 음반과 대기열'
  },
  alerts: {
    title: '알림',
    on: '켜짐',
    off: '꺼짐',
    newCue: '{{nickname}} 님의 새 신청곡',
    newMessage: '{{nickname}} 님의 메시지',
    channelName: '새 신청곡과 메시지'
  },
  crash: {
    title: '바늘이 튀었어요',
    text: '화면에 문제가 생겼어요. 음반 목록과 신청곡은 그대로 있어요.',
    goBack: '처음으로 돌아가기'
  }
}
