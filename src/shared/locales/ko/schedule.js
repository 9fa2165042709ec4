export default {
  title: '신청 시간',
  manual: {
    label: '수동',
    detail: '신청곡 화면에서 직접 열고 닫아요.'
  },
  daily: {
    label: '매일 자동으로',
    detail: '정한 시간에 자동으로 열리고 닫혀요. 직접 바꾸면 다음 시간까지 유지돼요.'
  },
  hours: '시간',
  start: '시작',
  end: '마감',
  nextDay: '다음 날',
  sameTimes: '시작과 마감 시간을 다르게 정해 주세요.',
  timeZone: '시간대',
  deviceZone: '이 기기의 현재 시간대'
}
