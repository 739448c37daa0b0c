export default {
  address: '网址',
  addressPlaceholder: 'example.com',
  invalidAddress: '请输入网址，例如 example.com。只能打开 http 和 https 网页。',
  open: '打开',
  paste: '粘贴网址',
  loading: '正在加载网页',
  empty: {
    title: '打印网页上的内容',
    message: '打开网页，滚动或缩放到想要的部分，再截取。',
  },
  failure: {
    title: '网页打不开',
    network: '请检查网址和网络后重试。',
    status: '网站返回了错误 {{statusCode}}。请检查网址，或稍后再试。',
  },
  capture: '截取',
  addCapture: '加入纸条',
  captures: '已截取 {{captureCount}} 段',
  capturesHint: '继续滚动，加入下一段',
  removeLast: '删除最后一段',
  removeAll: '全部删除',
};
