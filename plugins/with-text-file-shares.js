const { CodeGenerator, withMainActivity } = require('expo/config-plugins')

const MEMBERS = `  override fun onNewIntent(intent: android.content.Intent) {
    relabelTextFileShare(intent)
    super.onNewIntent(intent)
  }

  private fun relabelTextFileShare(intent: android.content.Intent) {
    val isFileShare = intent.action == android.content.Intent.ACTION_SEND &&
      intent.hasExtra(android.content.Intent.EXTRA_STREAM)
    if (isFileShare && intent.type == "text/plain") intent.type = "application/octet-stream"
  }`

const INSERTIONS = [
  { tag: 'text-file-shares-members', anchor: /^class MainActivity/, offset: 1, newSrc: MEMBERS },
  {
    tag: 'text-file-shares-launch',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: '    relabelTextFileShare(intent)',
  },
]

/**
 * expo-sharing takes every single Android share of type text/plain for text, and ignores its file.
 * Under another type it reads the file, and gets the real type from the file's provider.
 */
module.exports = function withTextFileShares(config) {
  return withMainActivity(config, (activityConfig) => {
    const activity = activityConfig.modResults
    for (const insertion of INSERTIONS) {
      const options = { ...insertion, src: activity.contents, comment: '//' }
      activity.contents = CodeGenerator.mergeContents(options).contents
    }
    return activityConfig
  })
}
