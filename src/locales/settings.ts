const en = {
  groups: { backup: 'Backup', sync: 'Sync', pro: 'Pro', general: 'General' },
  backUp: 'Back up',
  backUpHelp:
    'One ZIP file with every idea and attachment. It has no password.',
  restore: 'Restore from a backup',
  restoreHelp: 'Replaces the journal on this device',
  subscription: 'Subscription',
  askingStore: 'Asking the App Store…',
  language: 'Language',
  languages: { system: 'Same as the device', en: 'English', zh: '简体中文' },
  stages: {
    packing: 'Making your backup…',
    checking: 'Checking the backup…',
    restoring: 'Restoring your journal…',
  },
  keepOpen: 'Keep the app open until this ends.',
  ideas_one: '{{count, number}} idea',
  ideas_other: '{{count, number}} ideas',
  replaceTitle: 'Replace your journal?',
  replaceQuestion:
    'The backup from {{date}}, {{time}} holds {{backup}}. This device holds {{current}}. Everything here is replaced, which cannot be undone.',
  replaceStopsSync: 'Sync will be switched off.',
  replace: 'Replace',
  restored: 'Restored {{ideas}}',
  missing_one:
    'One attachment’s file is not on this device, so the backup lacks it. Everything else is included.',
  missing_other:
    'The files of {{count, number}} attachments are not on this device, so the backup lacks them. Everything else is included.',
  notBackedUp: 'No backup was made',
  notRestored: 'Nothing was restored or changed',
  refusals: {
    notBackup:
      'This file is not a backup of this app. Choose the ZIP file that Back up made.',
    truncated:
      'This archive is incomplete. Copy or download it again, and wait until that has finished.',
    corrupt: 'Part of this archive is damaged. Try another copy of it.',
    encrypted:
      'This archive has a password. Unzip it, then zip it again without one.',
    several: 'This archive holds more than one backup. Zip only one of them.',
    unsafePath:
      'This archive names a file outside its own folder, which a backup never does.',
    notUtf8: 'The backup’s journal.json is not UTF-8 text. Save it as UTF-8.',
    notJson: 'The backup’s journal.json is not valid JSON. Try another copy.',
    newer:
      'This backup is in format {{version}}, from a newer version of the app. Update the app to restore it.',
    invalid: 'In the backup’s journal.json, {{place}} is missing or not valid.',
    duplicate:
      'In the backup’s journal.json, {{place}} repeats an earlier one.',
    missingFile: 'A file is missing from this backup: {{file}}',
    wrongSize: 'A file has changed size since this backup was made: {{file}}',
    noSpace:
      'This needs {{needed, number}} MB of storage, and {{free, number}} MB is free. Free some space and try again.',
    tooMuchText: 'A backup holds at most {{most, number}} MB of text.',
    diskFull: '$t(common.diskFull)',
    unloaded:
      'Some of your ideas could not be loaded. Try again, or restart your iPhone.',
    unsaved:
      'Your latest changes are not saved yet. Free some storage and try again.',
    busy: 'The journal was in use. Close any open idea, let other work finish, and try again.',
    failed:
      'A file could not be read or written. Check your storage and try again.',
  },
};

const zh: typeof en = {
  groups: { backup: '备份', sync: '同步', pro: 'Pro', general: '通用' },
  backUp: '创建备份',
  backUpHelp: '一个包含所有想法和附件的 ZIP 文件，不设密码。',
  restore: '从备份恢复',
  restoreHelp: '会替换这台设备上的想法本',
  subscription: '订阅',
  askingStore: '正在查询 App Store…',
  language: '语言',
  languages: { system: '跟随系统', en: 'English', zh: '简体中文' },
  stages: {
    packing: '正在创建备份…',
    checking: '正在检查备份…',
    restoring: '正在恢复想法本…',
  },
  keepOpen: '完成前请保持应用打开。',
  ideas_one: '{{count, number}} 个想法',
  ideas_other: '{{count, number}} 个想法',
  replaceTitle: '替换你的想法本？',
  replaceQuestion:
    '{{date}} {{time}} 的备份中有 {{backup}}，这台设备上有 {{current}}。现有内容将全部被替换，且无法撤销。',
  replaceStopsSync: '同步将被关闭。',
  replace: '替换',
  restored: '已恢复 {{ideas}}',
  missing_one:
    '有 {{count, number}} 个附件的文件不在这台设备上，因此未能备份。其余内容均已包含。',
  missing_other:
    '有 {{count, number}} 个附件的文件不在这台设备上，因此未能备份。其余内容均已包含。',
  notBackedUp: '未能创建备份',
  notRestored: '未恢复，现有内容没有变化',
  refusals: {
    notBackup: '这个文件不是本应用的备份。请选择“创建备份”生成的 ZIP 文件。',
    truncated: '这个压缩包不完整。请重新拷贝或下载，并等待完成。',
    corrupt: '这个压缩包有部分已损坏。请换一份副本再试。',
    encrypted: '这个压缩包设有密码。请先解压，再不设密码重新压缩。',
    several: '这个压缩包里有多份备份。请只压缩其中一份。',
    unsafePath: '这个压缩包含有指向其文件夹之外的路径，正常的备份不会这样。',
    notUtf8: '备份中的 journal.json 不是 UTF-8 文本。请以 UTF-8 编码保存。',
    notJson: '备份中的 journal.json 不是有效的 JSON。请换一份副本再试。',
    newer:
      '这份备份的格式版本为 {{version}}，来自更新版本的应用。请更新应用后再恢复。',
    invalid: '备份的 journal.json 中，{{place}} 缺失或无效。',
    duplicate: '备份的 journal.json 中，{{place}} 与前面的重复。',
    missingFile: '备份中缺少文件：{{file}}',
    wrongSize: '有文件的大小与备份时不同：{{file}}',
    noSpace:
      '需要 {{needed, number}} MB 存储空间，目前可用 {{free, number}} MB。请清理后重试。',
    tooMuchText: '一份备份最多包含 {{most, number}} MB 文字。',
    diskFull: '$t(common.diskFull)',
    unloaded: '有些想法未能载入。请重试，或重新启动 iPhone。',
    unsaved: '最近的更改尚未保存。请清理存储空间后重试。',
    busy: '想法本正在使用中。请关闭打开的想法，等其他操作完成后重试。',
    failed: '有文件无法读取或写入。请检查存储空间后重试。',
  },
};

export const settings = { en, zh };
