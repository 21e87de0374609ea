import type { Translation } from '../translation'

export const support: Translation<'support'> = {
  chat: {
    title: '在线客服',
    emptyTitle: '有什么可以帮你？',
    emptyMessage: '在这里给我们留言。你可以先离开，回复会保留在这里。',
    browseHelp: '查看帮助中心',
    message: '消息',
    placeholder: '输入消息',
    send: '发送',
    sending: '正在发送…',
    failed: '未发送',
    failedBecause: '未发送。{{reason}}',
    tooLong: '每条消息最多 {{limit, number}} 个字，请分几条发送。',
    offline: '当前没有网络，联网后会收到新的回复。',
    senders: { user: '我：{{text}}', operator: '客服：{{text}}' },
    answered: '客服回复了你',
    open: '查看',
  },
  feedback: {
    title: '意见反馈',
    text: '反馈内容',
    placeholder: '遇到了什么问题，或者有什么建议？',
    hint: '如需了解详情，我们会通过在线客服联系你。',
    textRequired: '请先写几句话。',
    textTooLong: '最多 {{limit, number}} 个字。',
    addScreenshot: '添加截图',
    screenshotHint: '选填，仅客服团队可见。',
    screenshot: '截图',
    removeScreenshot: '移除截图',
    uploadFailed: '截图上传失败。{{reason}}',
    send: '提交反馈',
    sent: '谢谢，每条反馈我们都会看。',
  },
  errors: {
    invalidScreenshot: '请选择不超过 20 MB 的 PNG 或 JPEG 图片。',
  },
}
