export default {
  title: 'スタッフ',
  text: '最大{{maxCount}}人が自分の端末で「キュー」と「今夜」を操作できます。レコード棚とプランを変更できるのはオーナーだけです。',
  emptyTitle: 'スタッフはまだいません',
  venuesOnly: '店舗専用',
  dj: {
    title: 'スタッフは店舗専用です',
    text: 'DJブースではスタッフを招待できません。ご自身の端末なら何台でもログインできます。'
  },
  seats: 'スタッフ {{usedCount}} / {{maxCount}}人',
  statuses: {
    active: '参加中',
    invited: '招待中',
    suspended: '停止中'
  },
  invite: 'スタッフを招待',
  inviteHint: 'このアドレスでのみ参加できます。次の画面で招待を送ってください。',
  inviteAndShare: '招待して共有',
  inviteMessage: 'Cueslipで {{boothName}} のスタッフに招待されました。Cueslipアプリを開いて「スタッフとして参加」をタップし、このメールアドレスで登録してください：{{email}}',
  openInvite: '招待中',
  shareInvite: '招待をもう一度共有',
  cancelInvite: '招待を取り消す',
  remove: {
    title: 'スタッフから外しますか？',
    text: '{{email}} はすぐにアクセスできなくなります。後でもう一度招待できます。',
    confirm: '外す'
  }
}
