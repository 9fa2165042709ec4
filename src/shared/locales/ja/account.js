export default {
  email: 'メールアドレス',
  invalidEmail: 'メールアドレスを確認してください。',
  password: 'パスワード',
  passwordLength: '{{minLength}}文字以上で入力してください。',
  showPassword: 'パスワードを表示',
  hidePassword: 'パスワードを隠す',
  boothName: 'ブース名',
  boothNameHint: 'QRを読み取ったゲストに表示されます。',
  signIn: 'ログイン',
  signInText: 'オーナーとスタッフ用です。ゲストはQRを読み取るだけで使えます。',
  signOut: 'ログアウト',
  createOwnBooth: '自分のブースを作る',
  welcome: {
    eyebrow: 'レコードバーとDJのリクエストブース',
    steps: {
      print: 'テーブルにQRをひとつ置くだけ',
      cue: 'ゲストがレコード棚からリクエスト',
      play: 'あとは針を落とすだけ'
    },
    createBooth: 'ブースを作る',
    joinAsStaff: '招待された方：スタッフとして参加'
  },
  create: {
    title: '新しいブース',
    submit: 'ブースを作成',
    type: 'ブースのタイプ',
    types: {
      venue: {
        name: '店舗',
        text: 'レコードバーや喫茶店',
        hint: '無料で始められます。Proはサブスクリプションで、スタッフと伝票印刷に対応します。タイプは後から変更できません。'
      },
      dj: {
        name: 'DJ',
        text: 'どの現場でも使える',
        hint: '無料で始められます。Proは買い切りで、スタッフと伝票印刷はありません。タイプは後から変更できません。'
      }
    }
  },
  reset: {
    link: 'パスワードをお忘れですか？',
    title: 'パスワードの再設定',
    text: '再設定用のリンクをメールでお送りします。',
    submit: 'リンクを送信',
    sentTitle: 'メールをご確認ください',
    sentText: '{{email}} のアカウントがあれば、まもなくリンクが届きます。',
    backToSignIn: 'ログインに戻る'
  },
  join: {
    title: 'スタッフとして参加',
    text: 'オーナーが招待したメールアドレスでアカウントを作成してください。',
    submit: 'アカウントを作成',
    signInLink: 'アカウントをお持ちの方はログイン',
    oneBoothText: '1つのアカウントが所属できるブースは1つだけです。すでにブースがある場合は、別のメールアドレスで招待してもらい、そのアドレスで参加してください。'
  },
  verify: {
    title: 'メールアドレスの確認',
    text: 'スタッフとして参加するには、メールの確認リンクを開いてから、この画面に戻ってください。',
    check: '確認しました',
    resend: 'リンクを再送信',
    resent: '新しいリンクを送信しました。'
  },
  invites: {
    unknown: {
      title: '届いた招待',
      text: 'このメールアドレスを招待したブースがここに表示されます。'
    },
    none: {
      title: '招待はまだありません',
      text: 'オーナーに、設定の「スタッフ」からこのメールアドレスを招待してもらってください。'
    },
    found: {
      title: '招待が届いています',
      text: 'スタッフになると、この端末で「キュー」と「今夜」を操作できます。'
    },
    accept: '{{boothName}} に参加',
    checkAgain: 'もう一度確認'
  },
  offline: {
    title: '接続を待っています',
    text: 'この端末にはまだブースの情報が保存されていません。接続されると自動で開きます。'
  },
  revoked: {
    removed: {
      title: 'スタッフ権限が終了しました',
      text: '{{boothName}} のスタッフではなくなりました。このアカウントで別のブースに参加するか、自分のブースを作れます。'
    },
    boothDeleted: {
      title: 'ブースは終了しました',
      text: 'オーナーが {{boothName}} を削除しました。このアカウントで別のブースに参加するか、自分のブースを作れます。'
    },
    unknownBooth: 'このブース',
    continue: '続ける'
  },
  suspended: {
    title: 'スタッフ権限は停止中です',
    text: '{{boothName}} のProが終了しました。オーナーが更新すると、すぐにまた使えるようになります。'
  },
  deleting: {
    title: 'ブースを削除しています',
    text: 'ゲストとスタッフはもうアクセスできません。アプリを閉じても、削除は最後まで行われます。'
  },
  delete: {
    owner: {
      title: 'ブースを削除',
      text: 'ブースとアカウント（{{email}}）を削除します。',
      done: 'ブースとアカウントを削除しました。'
    },
    staff: {
      title: 'アカウントを削除',
      text: 'アカウント（{{email}}）を削除し、スタッフ権限も終了します。ブースのレコードや履歴はそのまま残ります。',
      done: 'アカウントを削除しました。'
    },
    effectsTitle: '削除すると',
    effects: {
      data: 'レコード棚、セット、写真、メッセージ、履歴がすべて消去されます。',
      qrCode: '印刷済みのQRには、ブース終了のお知らせが表示されます。',
      staff: 'スタッフは権限を失いますが、アカウントは残ります。',
      plan: 'Proも終了します。サブスクリプションは購入元で解約してください。'
    },
    passwordHint: '本人確認のため、もう一度入力してください。',
    confirmTitle: '本当に削除しますか？',
    confirmText: 'この操作は取り消せません。',
    confirm: '完全に削除'
  }
}
