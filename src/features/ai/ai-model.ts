import type { AiTone } from '@/api/generated'

export const MAX_PROMPT_LENGTH = 2000

export const tones: AiTone[] = ['friendly', 'formal', 'brief']

export interface WriteRequest {
  prompt: string
  tone: AiTone
}

/** A failed answer has no text, so that a broken fragment cannot be accepted. */
export type AiAnswer =
  | { status: 'idle' }
  | { status: 'streaming' | 'complete' | 'truncated' | 'stopped'; text: string }
  | { status: 'failed'; errorCode?: string }

const refusalCodes = ['aiInputEmpty', 'aiInputTooLong', 'aiRateLimited'] as const

type FailureReason = (typeof refusalCodes)[number] | 'aiUnavailable'

/** A request past a limit names that limit. Every other `errorCode` is reported as an outage. */
export function getFailureReason(errorCode: string | undefined): FailureReason {
  return refusalCodes.find((code) => code === errorCode) ?? 'aiUnavailable'
}

/** Returns the text that the user can accept, or an empty string while there is none. */
export function getFinalText(answer: AiAnswer): string {
  return 'text' in answer && answer.status !== 'streaming' ? answer.text.trim() : ''
}

/** Counts code points, as the server does. */
export function isPromptTooLong(prompt: string): boolean {
  return Array.from(prompt.trim()).length > MAX_PROMPT_LENGTH
}
