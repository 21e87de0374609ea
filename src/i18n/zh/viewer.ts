import type { Translation } from '../translation'

export const viewer: Translation<'viewer'> = {
  openInOtherApp: '用其他应用打开',
  downloading: '正在下载',
  downloadingFile: '正在下载 {{name}} · {{percentage}}%',
  downloadFailed: '无法下载 {{name}}，请检查网络后重试。',
  noApp: '本机没有可以打开 {{name}} 的应用。',
  shareFailed: '无法分享 {{name}}。',
  noPreview: '此文件无法预览。',
  previewFailed: '无法在这里显示此文件。',
  emptyFile: '这是一个空文件。',
  position: '第 {{number}} 个文件，共 {{total}} 个',
  previous: '上一个文件',
  next: '下一个文件',
  play: '播放',
  pause: '暂停',
  skipBack: '后退 15 秒',
  skipForward: '前进 15 秒',
  playbackPosition: '播放进度',
}
