export default {
  email: '이메일',
  invalidEmail: '이메일 주소를 확인해 주세요.',
  password: '비밀번호',
  passwordLength: '{{minLength}}자 이상 입력해 주세요.',
  showPassword: '비밀번호 보기',
  hidePassword: '비밀번호 숨기기',
  boothName: '부스 이름',
  boothNameHint: 'QR을 찍은 손님에게 보이는 이름이에요.',
  signIn: '로그인',
  signInText: '운영자와 스태프용이에요. 손님은 QR만 찍으면 돼요.',
  signOut: '로그아웃',
  createOwnBooth: '내 부스 직접 만들기',
  welcome: {
    eyebrow: 'LP바와 DJ를 위한 신청곡 부스',
    steps: {
      print: '테이블에 QR 하나만 놓으세요',
      cue: '손님이 내 음반에서 골라 신청해요',
      play: '이제 바늘만 올리면 돼요'
    },
    createBooth: '부스 만들기',
    joinAsStaff: '초대받았나요? 스태프로 참여하기'
  },
  create: {
    title: '새 부스',
    submit: '부스 만들기',
    type: '부스 유형',
    types: {
      venue: {
        name: '매장',
        text: 'LP바, 카페, 음악 감상실',
        hint: '무료로 시작해요. Pro는 구독형이고 스태프 계정과 신청서 출력을 쓸 수 있어요. 유형은 나중에 바꿀 수 없어요.'
      },
      dj: {
        name: 'DJ',
        text: '어느 공연에서든 내 음반으로',
        hint: '무료로 시작해요. Pro는 한 번만 결제하고, 스태프 계정과 신청서 출력은 없어요. 유형은 나중에 바꿀 수 없어요.'
      }
    }
  },
  reset: {
    link: '비밀번호를 잊으셨나요?',
    title: '비밀번호 재설정',
    text: '새 비밀번호를 설정할 링크를 메일로 보내 드려요.',
    submit: '링크 보내기',
    sentTitle: '메일함을 확인해 주세요',
    sentText: '{{email}} 계정이 있다면 곧 링크가 도착해요.',
    backToSignIn: '로그인으로 돌아가기'
  },
  join: {
    title: '스태프로 참여',
    text: '운영자가 초대한 이메일로 계정을 만들어 주세요.',
    submit: '계정 만들기',
    signInLink: '계정이 있나요? 로그인',
    oneBoothText: '계정 하나는 부스 하나에만 속할 수 있어요. 이미 부스가 있다면 다른 이메일로 초대받은 뒤, 그 이메일로 스태프에 참여해 주세요.'
  },
  verify: {
    title: '이메일을 인증해 주세요',
    text: '스태프로 참여하려면 메일함의 인증 링크를 연 다음 이 화면으로 돌아와 주세요.',
    check: '인증했어요',
    resend: '링크 다시 보내기',
    resent: '새 링크를 보냈어요.'
  },
  invites: {
    unknown: {
      title: '받은 초대',
      text: '이 이메일을 초대한 부스가 여기에 표시돼요.'
    },
    none: {
      title: '아직 초대가 없어요',
      text: '운영자에게 설정의 스태프 메뉴에서 이 이메일을 초대해 달라고 요청해 주세요.'
    },
    found: {
      title: '초대가 도착했어요',
      text: '스태프가 되면 이 기기에서 ‘신청곡’과 ‘오늘 밤’ 화면을 쓸 수 있어요.'
    },
    accept: '{{boothName}} 참여하기',
    checkAgain: '다시 확인'
  },
  offline: {
    title: '연결을 기다리고 있어요',
    text: '이 기기에는 아직 부스 정보가 저장되어 있지 않아요. 연결되면 자동으로 열려요.'
  },
  revoked: {
    removed: {
      title: '스태프 권한이 끝났어요',
      text: '이제 {{boothName}}의 스태프가 아니에요. 이 계정으로 다른 부스에 참여하거나 내 부스를 만들 수 있어요.'
    },
    boothDeleted: {
      title: '부스가 문을 닫았어요',
      text: '{{boothName}}의 운영자가 부스를 삭제했어요. 이 계정으로 다른 부스에 참여하거나 내 부스를 만들 수 있어요.'
    },
    unknownBooth: '이 부스',
    continue: '계속'
  },
  suspended: {
    title: '스태프 권한 일시 중지',
    text: '{{boothName}}의 Pro가 끝났어요. 운영자가 갱신하면 여기서 바로 다시 열려요.'
  },
  deleting: {
    title: '부스를 삭제하고 있어요',
    text: '손님과 스태프는 더 이상 접속할 수 없어요. 앱을 닫아도 삭제는 끝까지 진행돼요.'
  },
  delete: {
    owner: {
      title: '부스 삭제',
      text: '부스와 내 계정({{email}})을 함께 삭제해요.',
      done: '부스와 계정을 삭제했어요.'
    },
    staff: {
      title: '계정 삭제',
      text: '내 계정({{email}})을 삭제하고 스태프 권한도 끝내요. 부스의 음반과 기록은 그대로 남아요.',
      done: '계정을 삭제했어요.'
    },
    effectsTitle: '삭제하면',
    effects: {
      data: '음반 목록, 세트, 사진, 메시지, 기록이 모두 지워져요.',
      qrCode: '인쇄한 QR을 찍으면 부스가 문을 닫았다고 안내해요.',
      staff: '스태프는 권한만 잃고 계정은 그대로 남아요.',
      plan: 'Pro도 끝나요. 구독 중이라면 결제한 곳에서 따로 해지해 주세요.'
    },
    passwordHint: '본인 확인을 위해 다시 입력해 주세요.',
    confirmTitle: '정말 삭제할까요?',
    confirmText: '삭제하면 되돌릴 수 없어요.',
    confirm: '영구 삭제'
  }
}
