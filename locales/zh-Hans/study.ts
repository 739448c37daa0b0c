export default {
  practice: '同步练习',
  papers: '试卷库',
  papersSummary: '按年级、科目和学期查找',
  answers: '答案',
  answersHint: '印在末尾的裁剪线之后',
  printFormat: '打印形式',
  tooLong: '请缩短到 {{maxLength}} 个字以内。',
};
