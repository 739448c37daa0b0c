export default {
  signedOutTitle: '未登录',
  signedOutMessage: '登录后可以搜题、查看试卷。',
  signedInMessage: '可以搜题、查看试卷。',
  signOut: '退出登录',
  signedOut: '已退出登录，记录仍保留在手机上。',
  recordsStayLocal: '记录只保存在这部手机上，不会备份或同步。',
  counts: { questionCount: '错题', noteCount: '笔记', materialCount: '素材' },
  links: {
    materials: { title: '素材库', subtitle: '图片、贴纸和诗词' },
    printHistory: { title: '打印记录', subtitle: '再次打印最近的纸条' },
    settings: { title: '设置', subtitle: '语言、年级、提醒和数据' },
  },
  settings: {
    language: '语言',
    systemLanguage: '跟随手机',
    chooseGrade: '请选择',
    gradeDescription: '用于口算、课文和试卷',
    data: '我的数据',
    about: '关于',
    version: '版本',
  },
  erasure: {
    records:
      '错题：{{questionCount}} 道\n笔记：{{noteCount}} 篇\n素材：{{materialCount}} 个\n模板：{{templateCount}} 个',
    dataErased: '本机数据已清除',
    accountDeleted: '账号已注销',
    eraseData: {
      action: '清除本机数据',
      subtitle: '错题纸条保存在这部手机上的全部内容',
      title: '清除本机数据？',
      message: '将退出登录，并清除记录、照片、学习进度和设置，无法恢复。',
    },
    deleteAccount: {
      action: '注销账号',
      title: '注销账号？',
      message: '将注销账号 {{email}}，并清除这部手机上的记录、照片、学习进度和设置，无法恢复。',
    },
    unconfirmed: {
      action: '仍要清除本机数据',
      title: '注销未得到确认',
      message:
        '服务器没有确认，账号 {{email}} 可能仍然存在，本机数据尚未清除。可以稍后再试，或现在清除本机数据。',
    },
  },
  credits: {
    title: '致谢与许可',
    modelWritten:
      '释义、短语和入门题目由 AI 模型编写，古诗文也由模型录入，均未经教师审校。如有疑问，请以课本为准。',
    groups: {
      content: {
        title: '词语与课文',
        note: '根据以下资料及教育部课程词表改编。课文目录依据人民教育出版社教材（该社未为本应用背书），参考了 Fusyong/textbook-parser、ieduer/yuwen-course 和 denghanjie/zitie 的整理。',
      },
      questions: {
        title: '题库',
        note: '题库可能收录以下题集，已统一格式、整理标记并删去部分题目。',
      },
      fonts: { title: '字体与图标', note: '部分字体只保留常用字。' },
      software: { title: '软件', note: '错题纸条使用的主要软件库。' },
    },
  },
};
