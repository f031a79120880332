const en = {
  title: 'Sync',
  where:
    'Synced ideas and their media are stored on this app’s server, under a secret in your iCloud Keychain. They are not end-to-end encrypted.',
  noServer: 'This build has no sync server.',
  off: 'Off',
  offLapsed: 'Switch on to download what you synced',
  busy: 'Syncing…',
  synced: 'Last synced: {{day}}, {{time}}',
  never: 'Not synced yet',
  waiting_one: '{{count}} change waiting',
  waiting_other: '{{count}} changes waiting',
  seePlans: 'See Pro plans',
  useAccount: 'Sync with this account',
  useAccountTitle: 'Sync with this iCloud account?',
  useAccountHelp:
    'Every idea on this iPhone will be uploaded and joined with whatever this account has synced. Its other devices will see them.',
  troubles: {
    signedOut: 'Sign in to iCloud in system settings',
    otherIdentity:
      'Sync is paused. The secret in iCloud Keychain is not the one that this iPhone last synced with, which happens when the iCloud account changes or two devices start syncing at once.',
    paused:
      'Uploads need Pro. Your changes are kept on this iPhone, and what you synced before still downloads.',
    unreachable:
      'The server could not be reached. Your changes are safe on this iPhone, and sync will try again.',
    serverFull:
      'Your space on the server is full. Delete some large attachments to upload more.',
    diskFull:
      'This iPhone has no room for the remaining media. Free some space to download it.',
    tooLarge:
      'An idea or a file is too large for the server, so it stays on this iPhone. The rest is synced.',
    failed: 'Sync did not finish. Nothing was lost.',
  },
  paused: 'Uploads paused',
  copyMark: '(conflict copy)',
};

const zh: typeof en = {
  title: '同步',
  where:
    '同步的想法及其媒体保存在本应用的服务器上，凭 iCloud 钥匙串中的密钥访问，未经端到端加密。',
  noServer: '此版本未配置同步服务器。',
  off: '已关闭',
  offLapsed: '开启后可下载已同步的内容',
  busy: '正在同步…',
  synced: '上次同步：{{day}} {{time}}',
  never: '尚未同步',
  waiting_one: '{{count}} 项更改待上传',
  waiting_other: '{{count}} 项更改待上传',
  seePlans: '查看 Pro 方案',
  useAccount: '与此账户同步',
  useAccountTitle: '与此 iCloud 账户同步？',
  useAccountHelp:
    '这台 iPhone 上的所有想法都会上传，并与此账户已同步的内容合并。该账户的其他设备也能看到它们。',
  troubles: {
    signedOut: '请在系统设置中登录 iCloud',
    otherIdentity:
      '同步已暂停。iCloud 钥匙串中的密钥与这台 iPhone 上次同步所用的不同；更换 iCloud 账户，或两台设备同时开启同步时会出现这种情况。',
    paused:
      '上传需要 Pro。你的更改保留在这台 iPhone 上，之前同步的内容仍会下载。',
    unreachable: '无法连接服务器。你的更改已保存在这台 iPhone 上，稍后会重试。',
    serverFull: '你在服务器上的空间已满。删除一些大附件后可继续上传。',
    diskFull: '这台 iPhone 没有空间存放其余的媒体。清理空间后可继续下载。',
    tooLarge:
      '有想法或文件超出了服务器的大小限制，将只保留在这台 iPhone 上。其余内容已同步。',
    failed: '同步未能完成，没有任何内容丢失。',
  },
  paused: '上传已暂停',
  copyMark: '（冲突副本）',
};

export const sync = { en, zh };
