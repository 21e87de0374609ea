import type { Translation } from '../translation'

export const ai: Translation<'ai'> = {
  stop: '停止',
  statuses: {
    streaming: '正在生成…',
    truncated: '已达长度上限，内容不完整。',
    stopped: '已停止，内容不完整。',
  },
  failures: {
    aiUnavailable: 'AI 暂不可用，请稍后再试',
    aiInputEmpty: '这封邮件没有可供 AI 阅读的文字。',
    aiInputTooLong: '这封邮件太长，AI 无法阅读。',
    aiRateLimited: '本小时的 AI 次数已用完，请稍后再试。',
  },
  summary: { title: 'AI 摘要', close: '关闭摘要' },
  reply: {
    title: 'AI 回复',
    suggestion: '建议回复',
    hint: '发送前可以修改，不会自动发送。',
    accept: '使用回复',
  },
  write: {
    title: 'AI 写信',
    close: '关闭 AI 写信',
    prompt: '这封邮件想说些什么？',
    promptTooLong: '请缩短至 {{limit}} 字以内。',
    editPrompt: '修改要求',
    tone: '语气',
    tones: { friendly: '友好', formal: '正式', brief: '简洁' },
    submit: '生成',
    submitLabel: '用 AI 生成',
    accept: '插入',
  },
}
