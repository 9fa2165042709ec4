export default {
  title: 'プラン',
  names: {
    free: '無料',
    pro: 'Pro'
  },
  products: {
    pro_yearly: {
      name: 'Pro 年額',
      period: '年額',
      terms: '解約するまで毎年自動更新されます。'
    },
    pro_monthly: {
      name: 'Pro 月額',
      period: '月額',
      terms: '解約するまで毎月自動更新されます。'
    },
    pro_dj_lifetime: {
      name: 'Pro 買い切り',
      period: '買い切り',
      terms: '一度の購入でずっと使えます。'
    }
  },
  benefits: {
    crate: 'レコード、セット、インポートが無制限',
    venue: 'スタッフ{{maxCount}}人と伝票印刷',
    branding: 'チップのリンクと自分のアクセントカラー',
    history: '全履歴、ゲスト統計、CSVエクスポート'
  },
  limits: {
    records: 'レコード {{usedCount, number}} / {{maxCount}}枚',
    sets: 'セット {{usedCount, number}} / {{maxCount}}件',
    appleImports: 'Apple Musicインポート {{usedCount, number}} / {{maxCount}}回'
  },
  reasons: {
    records: 'レコード棚がいっぱいです',
    sets: 'セットが上限に達しました',
    appleImports: '無料インポートは使用済みです',
    readOnly: '無料プランでは閲覧のみ',
    plan: 'ブースの全機能を使う',
    accentColor: '自分の色にしましょう',
    tipLink: 'チップを受け取る',
    history: 'すべての夜を振り返る',
    linerNotes: 'ゲストの好みを知る',
    export: 'レコード棚をエクスポート',
    staff: 'スタッフと一緒に運営する',
    printer: 'リクエストを印刷する'
  },
  readOnlyText: '無料プランで編集できるのは、古い順にレコード{{recordCount}}枚とセット{{setCount}}件です。残りもリクエストと削除はできます。',
  goPro: 'Proにする',
  restore: '購入を復元',
  notNow: 'あとで',
  purchase: {
    pending: '購入の承認待ちです。承認されるとすぐにProが始まります。',
    cancelled: '購入をキャンセルしました。料金は発生していません。',
    notFound: 'このストアアカウントに復元できる購入はありません。',
    unavailable: 'このアプリでは購入できません。Proをご希望の場合は、Cueslipの提供元にお問い合わせください。'
  },
  upgradedTitle: 'Proになりました',
  activeUntil: '{{date}}まで',
  ended: 'Pro終了',
  usage: {
    recordCount: 'レコード',
    setCount: 'セット',
    appleImportCount: 'Apple Musicインポート'
  },
  usedOfMax: '{{usedCount, number}} / {{maxCount}}',
  unlimited: '無制限',
  included: '使える機能',
  withPro: 'Proなら',
  suspendedFeature: '無料プランでは停止中です。Proに戻すと再開します。',
  downgrade: {
    title: 'データは残っています',
    records_other: 'レコード{{count, number}}枚が閲覧のみです',
    sets_other: 'セット{{count, number}}件が閲覧のみです',
    venue: '過去の履歴、アクセントカラー、チップのリンク、スタッフ、印刷は停止中です。Proに戻すと再開します。',
    dj: '過去の履歴、アクセントカラー、チップのリンクは停止中です。Proに戻すと再開します。'
  }
}
