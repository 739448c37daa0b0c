export default {
  matchScore: '匹配 {{percentage}}%',
  similarScore: '相似 {{percentage}}%',
  differentNumbers: '数字不同',
  hasFigure: '含配图',
  showAnswer: '查看答案',
  hideAnswer: '收起答案',
  showMore_other: '还有 {{count}} 道相似题',
  searching: '正在题库中查找…',
  signedOut: '登录后可以查找原题和答案。',
  noMatch: '题库里没有找到这道题。可以核对文字，或保留自己的版本。',
  confirm: {
    title: '数字不一样',
    message: '这道题的数字和你的题不同，答案可能不适用。要用它替换你的题目吗？',
    action: '就用这道题',
  },
};
