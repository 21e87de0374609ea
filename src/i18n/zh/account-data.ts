import type { Translation } from '../translation'

export const accountData: Translation<'accountData'> = {
  export: {
    title: '导出数据',
    introduction: '每项导出为一个 ZIP 文件，下载后可选择保存位置。',
    mail: { title: '邮件', contents: '所有邮箱账户，每个文件夹一个 mbox 文件' },
    files: { title: '文件', contents: '云盘文件，保留文件夹结构' },
    notes: { title: '笔记', contents: '文本文件，含转写和会议纪要' },
    action: '导出',
    actionLabel: '导出{{name}}',
    progress: '正在下载，已完成 {{size}}',
    omissions: '不包含共享群文件和云盘回收站。保险箱文件请在保险箱中导出。',
    offline: '当前没有网络，联网后才能导出。',
    failed: '导出未完成，请检查网络和手机的剩余空间。',
    stop: { title: '停止导出？', message: '文件还没有下载完。', action: '停止' },
  },
  deletion: {
    title: '注销账号',
    heading: '所有数据将被永久删除',
    explanation: '删除后任何人都无法恢复，客服也不能。你将失去：',
    losses: {
      mail: '{{address}} 的全部邮件，以及草稿和未发出的邮件',
      files: '云盘、保险箱和备份，包括已从手机上清理的照片',
      notes: '笔记、录音和转写',
      sharing: '已分享的链接，以及你上传到共享群的文件',
      accounts: '已添加的其他邮箱账户，其邮件仍保留在原服务商',
    },
    groups: '你的共享群将转交给最早加入的成员。手机套餐不变。',
    exportFirst: '先导出数据',
    phone: '你的手机号',
    phoneHint: '输入手机号，确认要注销的是这个账号。',
    phoneMismatch: '这不是当前账号的手机号。',
    action: '注销我的账号',
    done: '账号已注销',
  },
}
