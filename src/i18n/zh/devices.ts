import type { Translation } from '../translation'

export const devices: Translation<'devices'> = {
  title: '已登录的设备',
  current: '本机',
  others: '其他设备',
  unnamed: '未知设备',
  signedInAt: '登录时间：{{time}}',
  lastUsedAt: '最近使用：{{time}}',
  noOthers: '你没有在其他设备上登录。',
  advice: '发现不认识的设备，请让它退出登录，并联系在线客服。',
  newSignIn_other: '有 {{count}} 次新的登录，最近一次在 {{name}}',
  review: '查看',
  signOut: {
    action: '退出',
    label: '让 {{name}} 退出登录',
    title: '让 {{name}} 退出登录？',
    message: '该设备会立即失去访问权限，再次登录需要你的 SIM 卡或短信验证码。',
    done: '{{name}} 已退出登录',
  },
}
