import type { Translation } from '../translation'

export const me: Translation<'me'> = {
  title: '我的',
  copyAddress: '复制邮箱地址',
  chat: '在线客服',
  chatUnread: '在线客服，{{count}} 条未读',
  sections: { mail: '邮件', settings: '设置', account: '账号与安全', support: '帮助与支持' },
  alerts: { both: '推送、短信', push: '推送', sms: '短信', off: '已关闭' },
  beta: {
    title: 'AI 工具内测',
    none: '写邮件、看摘要、拟回复',
    pending: '审核通过后自动开启',
    active: '读信和写信时即可使用',
    join: '申请',
    joinLabel: '申请 AI 工具内测',
    badges: { pending: '审核中', active: '已开启' },
  },
  language: { title: '语言', system: '跟随系统', en: 'English', zh: '简体中文' },
  appearance: { title: '外观', system: '跟随系统', light: '浅色', dark: '深色' },
  about: {
    title: '关于',
    name: 'Dialpost',
    tagline: '手机号就是你的邮箱。',
    version: '版本 {{version}}',
  },
}
