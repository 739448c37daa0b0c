export default {
  unknown: '操作没有成功，请重试。',
  cancelled: '已取消。',
  nothing_to_print: '还没有可打印的内容。',
  offline: '当前没有网络，请检查连接后重试。',
  timeout: '服务器响应超时，请重试。',
  server_error: '服务暂时不可用，请稍后再试。',
  unauthorized: '登录已过期，请重新登录。',
  rate_limited: '操作太频繁，请稍后再试。',
  too_many_questions: '一次最多打印 100 道题，请少选一些。',
  invalid_code: '验证码不正确或已过期。',
  mail_failed: '邮件没有发出，请检查邮箱地址后重试。',
  unreadable_image: '这张图片打不开，请换一张 JPEG 或 PNG 图片。',
};
