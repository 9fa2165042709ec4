export default {
  title: '플랜',
  names: {
    free: '무료',
    pro: 'Pro'
  },
  products: {
    pro_yearly: {
      name: 'Pro 연간',
      period: '연간',
      terms: '해지할 때까지 매년 갱신돼요.'
    },
    pro_monthly: {
      name: 'Pro 월간',
      period: '월간',
      terms: '해지할 때까지 매달 갱신돼요.'
    },
    pro_dj_lifetime: {
      name: 'Pro 평생',
      period: '평생 이용',
      terms: '한 번 결제하면 계속 쓸 수 있어요.'
    }
  },
  benefits: {
    crate: '음반, 세트, 가져오기 무제한',
    venue: '스태프 계정 {{maxCount}}개와 신청서 출력',
    branding: '팁 링크와 나만의 포인트 색상',
    history: '전체 기록, 손님 통계, CSV 내보내기'
  },
  limits: {
    records: '음반 {{usedCount, number}} / {{maxCount}}장',
    sets: '세트 {{usedCount, number}} / {{maxCount}}개',
    appleImports: 'Apple Music 가져오기 {{usedCount, number}} / {{maxCount}}회'
  },
  reasons: {
    records: '음반 목록이 가득 찼어요',
    sets: '세트를 더 만들 수 없어요',
    appleImports: '무료 가져오기를 다 썼어요',
    readOnly: '무료 플랜에서는 읽기 전용',
    plan: '부스의 모든 기능을 쓰세요',
    accentColor: '나만의 색으로 꾸며 보세요',
    tipLink: '손님에게 팁을 받아 보세요',
    history: '모든 밤을 다시 보세요',
    linerNotes: '손님의 취향을 알아보세요',
    export: '음반 목록을 내보내세요',
    staff: '스태프와 함께 운영하세요',
    printer: '신청곡을 종이로 받으세요'
  },
  readOnlyText: '무료 플랜에서는 먼저 추가한 음반 {{recordCount}}장과 세트 {{setCount}}개만 수정할 수 있어요. 나머지도 신청과 삭제는 할 수 있어요.',
  goPro: 'Pro 시작하기',
  restore: '구매 복원',
  notNow: '나중에',
  purchase: {
    pending: '결제 승인을 기다리고 있어요. 승인되면 Pro가 바로 시작돼요.',
    cancelled: '결제를 취소했어요. 요금은 청구되지 않았어요.',
    notFound: '이 스토어 계정에는 복원할 구매 내역이 없어요.',
    unavailable: '이 앱에서는 결제할 수 없어요. Pro가 필요하면 Cueslip을 제공한 곳에 문의해 주세요.'
  },
  upgradedTitle: 'Pro가 시작됐어요',
  activeUntil: '{{date}}까지',
  ended: 'Pro 종료',
  usage: {
    recordCount: '음반',
    setCount: '세트',
    appleImportCount: 'Apple Music 가져오기'
  },
  usedOfMax: '{{usedCount, number}} / {{maxCount}}',
  unlimited: '무제한',
  included: '포함된 기능',
  withPro: 'Pro에서는',
  suspendedFeature: '무료 플랜에서는 일시 중지돼요. Pro로 돌아오면 다시 적용돼요.',
  downgrade: {
    title: '지워진 것은 없어요',
    records_other: '음반 {{count, number}}장이 읽기 전용이에요',
    sets_other: '세트 {{count, number}}개가 읽기 전용이에요',
    venue: '지난 기록, 포인트 색상, 팁 링크, 스태프, 신청서 출력은 일시 중지되고 Pro로 돌아오면 다시 쓸 수 있어요.',
    dj: '지난 기록, 포인트 색상, 팁 링크는 일시 중지되고 Pro로 돌아오면 다시 쓸 수 있어요.'
  }
}
