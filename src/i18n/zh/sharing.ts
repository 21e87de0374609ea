import type { Translation } from '../translation'

export const sharing: Translation<'sharing'> = {
  title: '分享这封邮件',
  mailLink: '邮件链接',
  mailLinkHint: '7 天内可在任意浏览器打开',
  attachments: '附件',
  fileCount_other: '{{count}} 个文件',
  noAttachments: '这封邮件没有附件',
  chooseAttachment: '选择要分享的文件',
  screenshot: {
    title: '长截图',
    hint: '把整封邮件生成一张图片',
    capturing: '正在生成长截图',
    tooLong: '邮件太长，无法生成一张图片',
    failed: '无法生成长截图',
    useLink: '改用链接分享',
  },
  link: {
    access: {
      mail: '{{date}} 前，任何获得链接的人都可以查看这封邮件并下载附件。',
      file: '{{date}} 前，任何获得链接的人都可以下载此文件。',
    },
    share: '分享链接',
    copy: '复制链接',
    revoke: '撤销链接',
    revokeTitle: '撤销这个链接？',
    revokeMessage: '已获得链接的人将无法再打开“{{title}}”。',
    revoked: '链接已失效',
  },
  list: {
    title: '已分享的链接',
    expiry: '有效期至 {{date}}',
    emptyTitle: '没有生效中的链接',
    emptyMessage: '通过链接分享邮件或文件后，可以在这里复制或撤销链接。',
  },
}
