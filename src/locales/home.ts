const en = {
  title: 'Ideas',
  search: 'Search',
  line: 'A line to yourself',
  lineEmpty: 'Write a line to yourself',
  lineHint: 'Edits the line',
  newIdea: 'New idea',
  speakIdea: 'Speak an idea',
  review: 'Review',
  cardsLeft_one: '{{count}} card left',
  cardsLeft_other: '{{count}} cards left',
  noCards: 'No cards left',
  nextRound: 'No cards left · {{cards}} in the next round',
  empty: 'No ideas yet',
  emptyHelp: 'Type one or say it. It stays on this phone.',
  capture: 'Capture an idea',
  allArchived: 'Everything is archived',
  allArchivedHelp: 'Find those ideas under Cabinets, or start a new one.',
  seeAll: 'See all ideas',
  stalled: 'Some of your ideas could not be loaded. Nothing was deleted.',
  damaged_one:
    '{{count}} record could not be read. It has been set aside and is kept in your backups. The rest is fine.',
  damaged_other:
    '{{count}} records could not be read. They have been set aside and are kept in your backups. The rest is fine.',
};

const zh: typeof en = {
  title: '想法',
  search: '搜索',
  line: '写给自己的一句话',
  lineEmpty: '写一句话给自己',
  lineHint: '编辑这句话',
  newIdea: '新想法',
  speakIdea: '说一个想法',
  review: '回顾',
  cardsLeft_one: '还剩 {{count}} 张',
  cardsLeft_other: '还剩 {{count}} 张',
  noCards: '没有待回顾的卡片',
  nextRound: '本轮已看完 · 下一轮 {{cards}} 张',
  empty: '还没有想法',
  emptyHelp: '写下来或说出来，只保存在这部手机上。',
  capture: '记下一个想法',
  allArchived: '所有想法都已归档',
  allArchivedHelp: '可以在“柜子”里找到它们，或写一个新的。',
  seeAll: '查看全部想法',
  stalled: '部分想法未能载入。没有任何内容被删除。',
  damaged_one:
    '有 {{count}} 条记录无法读取，已单独保留，并会包含在备份中。其余内容完好。',
  damaged_other:
    '有 {{count}} 条记录无法读取，已单独保留，并会包含在备份中。其余内容完好。',
};

export const home = { en, zh };
