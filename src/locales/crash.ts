const en = {
  title: 'Something went wrong',
  kept: 'Your ideas are safe, including the one you were writing.',
  lastWordsLost:
    'Your ideas are safe, but the last second of writing may be missing.',
  reopen: 'Back to my ideas',
};

const zh: typeof en = {
  title: '出了点问题',
  kept: '你的想法都还在，包括刚才写的那条。',
  lastWordsLost: '你的想法都还在，但最后一秒写下的内容可能没有保存。',
  reopen: '回到我的想法',
};

export const crash = { en, zh };
