export default {
  outOfPaper: { reason: '打印机缺纸', advice: '请装入纸卷。' },
  coverOpen: { reason: '仓盖未关', advice: '请盖紧仓盖。' },
  overheated: { reason: '打印机过热', advice: '请等它冷却一会儿。' },
  lowBattery: { reason: '电量不足', advice: '请给打印机充电。' },
  poweredOff: {
    reason: '蓝牙未打开',
    advice: '请在设置中打开蓝牙，才能连接打印机。你仍然可以编辑和预览。',
  },
  permissionDenied: {
    reason: '需要蓝牙权限',
    advice:
      '蓝牙只用来连接打印机。请在设置中允许，该权限也可能叫“附近的设备”或“位置信息”。你仍然可以编辑和预览。',
  },
  locationOff: {
    reason: '定位服务未打开',
    advice: '这个版本的安卓系统要打开定位才能搜索蓝牙设备。我们不会读取你的位置。',
  },
  unsupported: {
    reason: '蓝牙不可用',
    advice: '这台设备无法连接口袋打印机。你仍然可以编辑和预览。',
  },
  appTerminated: { reason: '打印时应用被关闭', advice: '请先查看纸条，再决定是否重试。' },
  cancelled: { reason: '打印已停止', advice: '重试即可继续。' },
  connectionFailed: { reason: '连接失败', advice: '请打开打印机并靠近手机。' },
  deviceNotFound: { reason: '找不到打印机', advice: '请打开打印机后重新搜索。' },
  disconnected: { reason: '打印机已断开', advice: '请给它充电并靠近手机。' },
  mtuTooSmall: { reason: '当前连接无法用于这台打印机', advice: '请重启打印机后重新连接。' },
  noResponse: { reason: '打印机没有响应', advice: '请关机后重新打开。' },
  protocolMismatch: { reason: '设备与型号不符', advice: '请核对标签后重试。' },
  rejected: { reason: '打印机拒绝了任务', advice: '请检查纸张和电量。' },
  unknown: { reason: '出了点问题', advice: '请重试。' },
};
