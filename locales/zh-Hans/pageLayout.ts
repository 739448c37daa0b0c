export default {
  label: '排版',
  names: { auto: '自动', reflow: '重排', sideways: '横向', fit: '整页', strips: '分条' },
  descriptions: {
    auto: '字太小时重新排版，整页更清楚时保留原样。',
    reflow: '按看得清的字号重新换行，多栏按顺序排列。',
    sideways: '把页面转过来，顺着纸条打印。',
    fit: '把整页缩小到纸条的宽度。',
    strips: '把页面放大到几张带编号的纸条上，并排拼起来。',
  },
  stripCountLabel: '纸条数量',
  stripCount: '{{stripCount}} 条',
};
