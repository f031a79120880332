const en = {
  field: 'Search ideas',
  clear: 'Clear',
  cabinet: 'Cabinet',
  anyCabinet: 'Any cabinet',
  media: 'Media',
  anyMedia: 'Any media',
  prompt: 'Find an idea',
  promptHelp: 'Type any part of a title or a text, or choose a filter.',
  nothing: 'Nothing matches',
  nothingHelp: 'Try fewer words, or turn off a filter.',
  onlyArchived: 'Only archived ideas match.',
  showArchived: 'Show archived',
  stillLoading: 'Still loading older ideas…',
};

const zh: typeof en = {
  field: '搜索想法',
  clear: '清除',
  cabinet: '柜子',
  anyCabinet: '任何柜子',
  media: '媒体',
  anyMedia: '任何媒体',
  prompt: '查找想法',
  promptHelp: '输入标题或正文的任意部分，或选择筛选条件。',
  nothing: '没有匹配的内容',
  nothingHelp: '试试少输入几个词，或关闭筛选。',
  onlyArchived: '只有已归档的想法匹配。',
  showArchived: '显示已归档',
  stillLoading: '仍在载入较早的想法…',
};

export const search = { en, zh };
