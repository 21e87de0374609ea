package sharelink

import "golang.org/x/text/language"

// wording is the text of the public pages in one language.
type wording struct {
	Language       string
	DateLayout     string
	NoSubject      string
	To             string
	Cc             string
	Attachments    string
	Download       string
	ImagesBlocked  string
	ShowImages     string
	SharedMail     string
	SharedFile     string
	ExpiryFormat   string
	GoneTitle      string
	GoneMessage    string
	ProductTagline string

	GroupInvitation   string
	InvitedToJoin     string
	MemberCountFormat string
	OpenInApp         string
	InstallHint       string
}

var english = wording{
	Language:       "en",
	DateLayout:     "2 Jan 2006, 15:04 (GMT+8)",
	NoSubject:      "(No subject)",
	To:             "To",
	Cc:             "Cc",
	Attachments:    "Attachments",
	Download:       "Download",
	ImagesBlocked:  "Images are hidden to protect your privacy.",
	ShowImages:     "Show images",
	SharedMail:     "Shared mail",
	SharedFile:     "Shared file",
	ExpiryFormat:   "This link works until %s.",
	GoneTitle:      "This link no longer works",
	GoneMessage:    "It has expired, or the person who shared it has turned it off. Ask them for a new link.",
	ProductTagline: "Dialpost. Your number is your mailbox.",

	GroupInvitation:   "Group invitation",
	InvitedToJoin:     "You’re invited to share files in",
	MemberCountFormat: "Members: %d",
	OpenInApp:         "Open in Dialpost",
	InstallHint:       "New to Dialpost? Get it from your app store, sign in with your phone number, then open this link again. In a chat app, open this page in your browser first.",
}

var chinese = wording{
	Language:       "zh-Hans",
	DateLayout:     "2006年1月2日 15:04（北京时间）",
	NoSubject:      "（无主题）",
	To:             "收件人",
	Cc:             "抄送",
	Attachments:    "附件",
	Download:       "下载",
	ImagesBlocked:  "为保护你的隐私，图片已隐藏。",
	ShowImages:     "显示图片",
	SharedMail:     "分享的邮件",
	SharedFile:     "分享的文件",
	ExpiryFormat:   "链接有效期至 %s。",
	GoneTitle:      "链接已失效",
	GoneMessage:    "链接已过期，或已被分享者撤销。请向对方索取新的链接。",
	ProductTagline: "Dialpost，手机号就是邮箱。",

	GroupInvitation:   "群组邀请",
	InvitedToJoin:     "邀请你加入共享群组",
	MemberCountFormat: "%d 位成员",
	OpenInApp:         "在 Dialpost 中打开",
	InstallHint:       "还没有 Dialpost？请在应用商店下载，用手机号登录后再次打开此链接。若在聊天应用内，请先用浏览器打开本页。",
}

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.SimplifiedChinese, language.TraditionalChinese})

func selectWording(acceptLanguage string) wording {
	if _, index := language.MatchStrings(languageMatcher, acceptLanguage); index > 0 {
		return chinese
	}
	return english
}
