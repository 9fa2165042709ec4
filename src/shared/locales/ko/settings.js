export default {
  sections: {
    guestPage: '손님 페이지',
    booth: '부스',
    app: '앱',
    account: '계정'
  },
  dataSources: {
    title: '데이터 출처',
    text: '커버, 수록곡, 미리 듣기는 Apple Music, Deezer, Discogs에서 가져와요. 음반마다 출처 링크가 있어요.'
  },
  boothTypes: {
    venue: '매장 부스',
    dj: 'DJ 부스'
  },
  offline: '오프라인이에요. 부스 설정은 연결된 뒤에 바꿀 수 있어요.',
  cap: {
    title: '손님당 신청곡 수',
    text: '손님 한 명이 하룻밤에 신청할 수 있는 곡 수예요. 넘기거나 취소한 신청곡은 세지 않아요.',
    off: '제한 없음'
  },
  noRepeats: '같은 음반은 한 번만',
  noRepeatsDetail: '오늘 밤 튼 음반은 신청받지 않아요',
  tvDisplay: {
    title: 'TV 화면',
    text: 'TV나 프로젝터의 브라우저에서 이 링크를 열면 재생 중인 곡, 다음 곡, QR이 표시돼요.'
  },
  quietRoom: '조용한 공간',
  quietRoomDetail: '손님의 미리 듣기와 알림음을 꺼요',
  notSet: '설정 안 함',
  renameHint: '이름을 바꿔도 인쇄한 QR은 그대로 쓸 수 있어요.',
  export: '음반 목록 내보내기',
  exportEmpty: '아직 내보낼 음반이 없어요.',
  language: '언어',
  theme: '테마',
  themes: {
    system: '시스템 설정',
    light: '라이트',
    dark: '다크'
  },
  otherBooth: '다른 부스에 초대받았나요?',
  signOut: {
    title: '로그아웃할까요?',
    text: '이 기기에서는 신청곡과 알림을 받지 않아요. 부스는 그대로 유지돼요.',
    unsentEdits_other: '아직 보내지 못한 음반 수정 {{count, number}}건이 있어요. 지금 로그아웃하면 사라져요.'
  },
  accent: {
    title: '포인트 색상',
    hex: '색상 코드',
    hint: '부스, 손님 페이지, 스토리 카드에 쓰여요. 글자가 잘 보이도록 밝기는 자동으로 조정돼요.',
    invalid: '0–9, A–F로 여섯 자리를 입력해 주세요.',
    presets: {
      vermilion: '주홍',
      amber: '호박색',
      yellow: '노랑',
      lime: '연두',
      green: '초록',
      teal: '청록',
      blue: '파랑',
      violet: '보라',
      pink: '분홍',
      brass: '황동색'
    }
  },
  tip: {
    title: '팁 링크',
    text: '손님 페이지에 팁 버튼이 생겨요. 내 송금 페이지로 연결되어 팁을 직접 받아요.',
    link: '송금 링크',
    hint: '비워 두면 버튼이 보이지 않아요.',
    invalid: 'https://로 시작하는 전체 링크를 입력해 주세요.'
  },
  preview: {
    label: '손님 페이지 미리 보기',
    record: '내 음반',
    tip: '팁',
    cue: '이 음반 신청하기'
  }
}
