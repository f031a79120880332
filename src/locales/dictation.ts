const en = {
  mic: 'Dictate',
  undo: 'Take back the last phrase',
  language: 'Dictation language',
  languageIs: 'Dictation language: {{name}}',
  onDevice:
    'These are the languages that this phone recognises without a network. No sound leaves it.',
  starting: 'Starting…',
  listening: 'Listening',
  finishing: 'Finishing…',
  again: 'Dictate again',
  trouble: {
    refused:
      'Microphone access is off. Allow it in Settings to dictate. Typing still works.',
    notAuthorised:
      'Speech Recognition is off for this app. Allow it in Settings. Your speech stays on this phone.',
    switchedOff:
      'Dictation is off on this phone. Turn on Settings › General › Keyboard › Enable Dictation.',
    noModel:
      'This language has not been downloaded. Add its keyboard in Settings › General › Keyboard and stay on Wi-Fi for a while, or choose another language.',
    failed:
      'Speech recognition keeps failing, so dictation stopped. Your words are kept.',
    interrupted: 'Dictation was interrupted. Your words are kept.',
    full: 'This idea has reached 200,000 characters, so dictation stopped. Go on in a new idea.',
  },
};

const zh: typeof en = {
  mic: '听写',
  undo: '撤回上一句',
  language: '听写语言',
  languageIs: '听写语言：{{name}}',
  onDevice: '这些语言无需联网即可在本机识别，声音不会离开手机。',
  starting: '正在启动…',
  listening: '正在听',
  finishing: '正在收尾…',
  again: '继续听写',
  trouble: {
    refused: '麦克风权限已关闭。请在“设置”中允许后再听写。仍可以打字。',
    notAuthorised:
      '此应用的语音识别权限已关闭。请在“设置”中允许。语音只在本机处理。',
    switchedOff:
      '这部手机的听写已关闭。请打开“设置 › 通用 › 键盘 › 启用听写”。',
    noModel:
      '尚未下载这种语言。请在“设置 › 通用 › 键盘”中添加对应键盘并连接 Wi-Fi 稍等片刻，或换一种语言。',
    failed: '语音识别连续出错，听写已停止。已说的内容都还在。',
    interrupted: '听写被打断了。已说的内容都还在。',
    full: '这个想法已达到 200,000 字，听写已停止。请在新想法中继续。',
  },
};

export const dictation = { en, zh };
