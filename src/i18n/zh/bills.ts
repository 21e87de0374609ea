import type { Translation } from '../translation'

export const bills: Translation<'bills'> = {
  title: '账单',
  segments: { bills: '账单', invoices: '发票', perks: '权益' },
  chart: '六个月的账单金额',
  noBill: '无账单',
  earlier: '历史账单',
  showLatest: '查看最新',
  emptyTitle: '还没有账单',
  emptyMessage: '首月结束后，账单会显示在这里。',
  change: {
    more: '比{{month}}多 {{amount}}',
    less: '比{{month}}少 {{amount}}',
    same: '与{{month}}持平',
  },
  cache: {
    offline: '当前没有网络。上次更新：{{time}}',
    carrierFailed: '无法连接运营商。上次更新：{{time}}',
    refreshFailed: '刷新失败。上次更新：{{time}}',
  },
  invoices: {
    download: '下载发票',
    share: '分享{{month}}的发票',
    details: '{{amount}} · {{date}}',
    notIssued: '该月发票尚未开具。',
    emptyTitle: '还没有发票',
    emptyMessage: '运营商开具后，发票会显示在这里。',
  },
  perks: {
    claim: '领取',
    claimLabel: '领取{{title}}',
    claimed: '已领取',
    expiry: '{{date}}到期',
    emptyTitle: '暂无权益',
    emptyMessage: '运营商的新权益会显示在这里。',
  },
  errors: {
    carrierUnavailable: '无法连接运营商，请稍后再试。',
    notCarrierCustomer: '账单仅对本运营商的客户开放。',
    perkExpired: '该权益已过期。',
  },
}
