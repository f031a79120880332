const en = {
  title: 'Pro',
  headline: 'More room for your ideas',
  benefits: {
    cabinets: 'Unlimited cabinets',
    scope: 'Choose what to review',
    sync: 'Sync between your devices',
    recall: 'A recall widget for the Home Screen',
  },
  plans: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' },
  terms: {
    monthly: '{{price}} a month, renews monthly',
    yearly: '{{price}} a year, renews yearly',
    lifetime: '{{price}} once, never renews',
  },
  buy: {
    monthly: 'Subscribe for {{price}} a month',
    yearly: 'Subscribe for {{price}} a year',
    lifetime: 'Buy for {{price}}',
  },
  choosePlan: 'Plan',
  loading: 'Asking the App Store for prices…',
  smallPrint:
    'Every plan gives the same. A subscription is charged to your Apple Account, and renews unless you cancel it at least 24 hours before it ends. Without Pro, you can still read, edit and export every idea.',
  privacy: 'Privacy Policy',
  termsOfUse: 'Terms of Use',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  free: 'Free plan',
  paidUntil: '{{plan}} plan, paid until {{date}}',
  forever: 'Lifetime plan',
  results: {
    active: 'Pro is on',
    none: 'This Apple Account has no Pro purchase to restore.',
    pending:
      'Your purchase is waiting for approval. Pro turns on once it is approved.',
    offline:
      'The App Store could not be reached. Check your connection and try again.',
    restricted:
      'The App Store is not taking purchases on this iPhone. Check that Screen Time allows in-app purchases.',
    noStore: 'Purchases need the App Store. Open the app on an iPhone.',
    failed:
      'The App Store could not complete that. Your plan has not changed. Try again later.',
  },
};

const zh: typeof en = {
  title: 'Pro',
  headline: '给想法更多空间',
  benefits: {
    cabinets: '柜子数量不限',
    scope: '自选回顾范围',
    sync: '在你的设备之间同步',
    recall: '主屏幕小组件，随时重温一个想法',
  },
  plans: { monthly: '月度', yearly: '年度', lifetime: '终身' },
  terms: {
    monthly: '每月 {{price}}，按月自动续订',
    yearly: '每年 {{price}}，按年自动续订',
    lifetime: '一次付费 {{price}}，无需续订',
  },
  buy: {
    monthly: '以每月 {{price}} 订阅',
    yearly: '以每年 {{price}} 订阅',
    lifetime: '以 {{price}} 购买',
  },
  choosePlan: '方案',
  loading: '正在向 App Store 查询价格…',
  smallPrint:
    '各方案权益相同。订阅费用从你的 Apple 账户扣除，除非在到期前至少 24 小时取消，否则将自动续订。没有 Pro，你仍可查看、编辑和导出所有想法。',
  privacy: '隐私政策',
  termsOfUse: '使用条款',
  restore: '恢复购买',
  manage: '管理订阅',
  free: '免费版',
  paidUntil: '{{plan}}方案，有效期至{{date}}',
  forever: '终身方案',
  results: {
    active: 'Pro 已开启',
    none: '这个 Apple 账户没有可恢复的 Pro 购买。',
    pending: '购买正在等待批准。批准后 Pro 会自动开启。',
    offline: '无法连接 App Store。请检查网络后重试。',
    restricted:
      '这台 iPhone 目前无法在 App Store 购买。请检查“屏幕使用时间”是否允许 App 内购买。',
    noStore: '购买需要 App Store。请在 iPhone 上打开应用。',
    failed: 'App Store 未能完成操作。你的方案没有变化，请稍后重试。',
  },
};

export const pro = { en, zh };
