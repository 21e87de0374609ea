export const ai = {
  stop: 'Stop',
  statuses: {
    streaming: 'Writing…',
    truncated: 'Cut short: this answer reached its length limit.',
    stopped: 'Stopped before the end.',
  },
  failures: {
    aiUnavailable: 'AI unavailable, try later',
    aiInputEmpty: 'This mail has no text for AI to read.',
    aiInputTooLong: 'This mail is too long for AI to read.',
    aiRateLimited: 'You’ve reached this hour’s AI limit. Try later.',
  },
  summary: { title: 'AI Summary', close: 'Close summary' },
  reply: {
    title: 'AI Reply',
    suggestion: 'Suggested reply',
    hint: 'You can edit it before you send. Nothing is sent for you.',
    accept: 'Use reply',
  },
  write: {
    title: 'AI write',
    close: 'Close AI write',
    prompt: 'What should the mail say?',
    promptTooLong: 'Shorten this to {{limit}} characters or fewer.',
    editPrompt: 'Edit prompt',
    tone: 'Tone',
    tones: { friendly: 'Friendly', formal: 'Formal', brief: 'Brief' },
    submit: 'Write',
    submitLabel: 'Write with AI',
    accept: 'Insert',
  },
} as const
