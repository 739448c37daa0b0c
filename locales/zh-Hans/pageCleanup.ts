export default {
  blankPage: '这里没有找到可打印的内容。请检查裁剪范围，或在光线更好的地方重拍。',
  redInk: '页面上有红色笔迹',
  keepRed: '保留红色',
  removeRed: '去除红色',
  removeBlue: '去除蓝色笔迹',
  removeBlueDescription: '蓝色的印刷内容也会一并去除',
  eraser: {
    title: '橡皮擦',
    description: '擦掉铅笔和黑色笔迹',
    strokeCount: '已擦除 {{strokeCount}} 笔',
    hint: '单指擦除，双指缩放和移动，不影响原照片。',
    canvas: '要擦除的照片',
    size: '橡皮大小',
    sizes: { small: '细', medium: '中', large: '粗' },
  },
};
