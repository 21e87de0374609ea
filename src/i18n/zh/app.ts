import type { Translation } from '../translation'

export const app: Translation<'app'> = {
  errors: {
    unknown: '出了点问题，请重试。',
    unreachable: '无法连接 Dialpost，请检查网络。',
    timeout: 'Dialpost 响应超时。',
    notFound: '该内容已不存在。',
    tooManyRequests: '操作过于频繁，请稍后再试。',
  },
  changeRefused: '更改未保存。{{reason}}',
  recovery: {
    title: '此页面出现问题',
    message: '你的邮件、文件和笔记不受影响。',
    action: '重新打开 Dialpost',
  },
  notFound: {
    title: '无法打开此链接',
    message: '链接可能不完整，或需要更新 Dialpost。',
    action: '前往收件箱',
  },
  signOut: {
    action: '退出登录',
    title: '退出登录？',
    message: '邮件、文件和笔记会保留在你的账号中，并从本机移除。',
    unsentTitle: '退出登录并丢弃未发送的内容？',
    unsentMessage_other: '有 {{count}} 项内容仅保存在本机，退出登录后将被永久删除。',
  },
}
