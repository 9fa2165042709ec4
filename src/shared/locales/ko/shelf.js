export default {
  title: '선반 사진',
  takePhoto: '사진 찍기',
  choosePhoto: '사진 선택',
  retake: '다른 사진 사용',
  cameraRefused: '카메라 권한이 꺼져 있어요. 권한을 켜거나 사진을 선택해 주세요.',
  introduction: {
    title: '선반 한 칸을 한 번에',
    text: '음반 옆면을 읽어 드리면 한 장씩 확인해 주세요. 사진은 읽은 뒤 바로 삭제돼요.'
  },
  tips: {
    title: '잘 찍는 방법',
    distance: {
      label: '가까이에서',
      detail: '20~30장이 화면에 꽉 차게 담아 주세요.'
    },
    light: {
      label: '밝은 곳에서',
      detail: '조명을 켜고, 플래시와 반사는 피해 주세요.'
    },
    angle: {
      label: '정면에서',
      detail: '옆면을 가지런히 맞추고 흔들림 없이 찍어 주세요.'
    }
  },
  progress: {
    step: '{{step}}/{{stepCount}} 단계',
    uploading: {
      title: '사진을 올리는 중',
      text: '이 화면을 열어 두세요.',
      failed: '사진을 올리지 못했어요.'
    },
    recognizing: {
      title: '음반을 읽는 중',
      text: '선반 한 칸에 30초쯤 걸려요.',
      failed: '음반을 읽지 못했어요.'
    }
  },
  empty: {
    title: '음반을 찾지 못했어요',
    text: '더 가까이, 더 밝게, 글자가 또렷하게 나오도록 찍어 주세요.'
  },
  review: {
    photoLabel_other: '음반 {{count, number}}장의 위치를 목록 순서대로 표시한 사진',
    summary: '{{spineCount}}장 인식 · {{matchCount}}장 일치',
    confirmAll: '모두 선택',
    clearAll: '모두 해제',
    correct: '{{number}}번 음반 바꾸기',
    unmatched: '일치하는 음반이 없어요. 검색하거나 입력해 주세요.',
    searchIncomplete: '음악 서비스가 응답하지 않아 일부 음반을 찾지 못했어요.',
    missedHint: '빠진 음반은 더 가까이에서 다시 찍어 주세요. 같은 음반이 두 번 추가되지는 않아요.',
    overLimit_other: '무료 플랜에는 {{count, number}}장만 더 담을 수 있어요.',
    addNone: '음반 추가',
    add_other: '{{count, number}}장 추가'
  },
  location: {
    button: '선반',
    title: '선반 위치',
    hint: '이 사진으로 추가하는 모든 음반에 저장돼요.'
  },
  correction: {
    title: '어떤 음반인가요?',
    typeIn: '직접 입력',
    confirm: '이 음반으로 선택'
  }
}
