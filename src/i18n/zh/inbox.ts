import type { Translation } from '../translation'

export const inbox: Translation<'inbox'> = {
  allInboxes: '所有收件箱',
  write: '写邮件',
  searchPlaceholder: '搜索邮件',
  searchOffline: '无法连接 Dialpost，只搜索本机已保存的邮件。',
  unreadFolder: '{{folder}}，{{count}} 封未读',
  filters: { unread: '未读', hasAttachments: '有附件', starred: '星标' },
  copyAddress: '复制我的邮箱地址',
  noMailOpen: '选择一封邮件阅读',
  empty: {
    title: '还没有邮件',
    home: '知道你手机号的人都可以给你写信。',
    inbox: '新邮件会显示在这里。',
    sent: '你发出的邮件会显示在这里。',
    drafts: '没写完的邮件会保存在这里。',
    trash: '删除的邮件会先放在这里，需要时可以恢复。',
    spam: '可疑邮件会放在这里，不进入收件箱。',
    archive: '归档后，邮件会离开收件箱并继续保留。',
    starred: '给邮件加上星标，以后就能在这里找到。',
    custom: '移到此文件夹的邮件会显示在这里。',
    filtered: '没有符合筛选条件的邮件。',
  },
}
