import type { Translation } from '../translation'

export const alerts: Translation<'alerts'> = {
  title: '通知',
  newMail: '新邮件',
  push: '推送通知',
  pushHint: '显示发件人和主题',
  sms: '短信提醒',
  smsHint: '发至 {{phone}}',
  limits:
    '每个账户每 10 分钟最多发送 1 条短信，每天合计最多 20 条。短信不含邮件内容，垃圾邮件不会触发提醒。',
  permissionDenied: '这部手机已关闭 Dialpost 的通知权限。',
  pushUnavailable: '在这部手机上，只有打开 Dialpost 时才能收到通知。短信提醒随时都能送达。',
}
