export default {
  hint: '把手机放平，对准页面',
  takePhoto: '拍照',
  choosePhoto: '从相册选择',
  chooseFile: '从文件选择',
  photos: '相册',
  files: '文件',
  lightOn: '打开补光灯',
  lightOff: '关闭补光灯',
  allowCamera: '允许使用相机',
  cropArea: '带裁剪框的照片',
  rotate: '旋转',
  access: {
    requestable: {
      title: '要使用相机吗？',
      message: '拍摄页面需要使用相机，照片只保存在这部手机上。',
    },
    denied: {
      title: '相机权限未开启',
      message: '可以改选照片或文件，也可以在设置中允许使用相机。',
    },
    failed: { title: '相机没有启动', message: '相机可能正被其他应用占用，请改选照片或文件。' },
  },
};
