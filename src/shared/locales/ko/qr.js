export default {
  title: 'QR 코드',
  show: 'QR 코드 보기',
  scanToCue: '스캔하고 신청하기',
  print: 'QR 인쇄',
  shareLink: '링크 공유',
  permanence: '한 번만 인쇄하면 돼요. 부스 이름이나 세트를 바꿔도 코드는 그대로예요.',
  layout: '형식',
  layouts: {
    poster: {
      label: '포스터',
      detail: '벽이나 입구에 붙이는 한 장'
    },
    tableCards: {
      label: '테이블 카드',
      detail: '한 장에 4개, 자르는 선 포함'
    }
  },
  paper: '용지',
  papers: {
    a4: 'A4',
    letter: '레터'
  },
  createPdf: 'PDF 인쇄 또는 저장',
  poster: {
    headline: '다음 음반을 골라 주세요',
    instructions: '스캔해서 음반을 둘러보고 듣고 싶은 곡을 신청하세요.',
    reassurance: '앱 설치도, 회원 가입도 필요 없어요.'
  }
}
