package seed

import (
	_ "embed"
	"time"

	"dialpost.example/server/internal/mail"
)

const day = 24 * time.Hour

const (
	yuLan    = "Yu Lan <13800138000@dialpost.example>"
	linWei   = "Lin Wei <13900139000@dialpost.example>"
	mayaChen = "Maya Chen <maya@northlight.example>"
	chenJing = "陈静 <chenjing@northlight.example>"
	zhouMing = "Zhou Ming <ming.zhou@family.example>"
)

var (
	//go:embed mail/newsletter.html
	newsletterHTML string
	//go:embed mail/tickets.html
	ticketsHTML string
)

// sampleMail is a mail to the account, or from the account if it is in Sent.
type sampleMail struct {
	age  time.Duration
	role mail.Role
	// contact is the sender, or the recipient of a sent mail.
	contact, cc         string
	subject, text, html string
	// messageID and parentID link a conversation.
	messageID, parentID string
	isUnread, isStarred bool
	// Each file's content is generated from its name.
	files, inlineImages []string
}

var friendMails = []sampleMail{
	{
		age: 3 * time.Hour, contact: yuLan, subject: "Tables and lights", isUnread: true,
		text: "Hi Wei,\n\nThe supplier can deliver twelve tables in the last week of the month if we order by Friday. " +
			"The lights take a week longer. Could you check the quotes in our group and tell me which one you prefer?\n\nLan",
	},
	{
		age: 2 * day, contact: chenJing, subject: "消防检查的时间",
		text: "林伟你好，\n\n消防检查约在下周三上午十点，请提前准备好平面图。\n\n陈静",
	},
}

var ownerMails = []sampleMail{
	{
		age: 17 * time.Minute, contact: linWei, cc: mayaChen, subject: "Q1 launch plan, final draft", isUnread: true,
		text: "Hi both,\n\nI moved the review to Thursday at 14:00 so that design can join. The plan is attached. " +
			"Could you send me your budget figures by Wednesday noon?\n\nLin",
		files: []string{"Launch plan.pdf", "预算表.csv"},
	},
	{
		age: 50 * time.Minute, contact: chenJing, subject: "周五团建地点确认", isUnread: true,
		text: "大家好，\n\n本周五下午两点在西湖边集合，请准时到达。我们先沿苏堤散步，五点半在湖畔餐厅吃晚饭。\n\n有忌口的同事请在周三前告诉我。\n\n陈静",
	},
	{
		age: 131 * time.Minute, contact: "Rail tickets <no-reply@rail.example>", subject: "Your booking G7315 is confirmed",
		html: ticketsHTML, files: []string{"Ticket G7315.pdf"}, isStarred: true,
	},
	{
		age: 22 * time.Hour, contact: mayaChen, subject: "Re: Contract renewal", messageID: "contract-3", parentID: "contract-2", isUnread: true,
		text: "Signed copy attached. Thanks for the quick turnaround!\n\nMaya\n\n" +
			"> Twelve months works for us. I changed the notice period to 30 days in clause 4.",
		files: []string{"Contract, signed.pdf"},
	},
	{
		age: 26 * time.Hour, role: mail.RoleSent, contact: mayaChen, subject: "Re: Contract renewal", messageID: "contract-2", parentID: "contract-1",
		text: "Twelve months works for us. I changed the notice period to 30 days in clause 4.\n\nYu Lan",
	},
	{
		age: 2*day + 3*time.Hour, contact: mayaChen, subject: "Contract renewal", messageID: "contract-1",
		text: "Hi Lan,\n\nThe studio contract ends this month. Shall we renew for twelve months on the same terms?\n\nMaya",
	},
	{
		age: 40 * time.Hour, contact: "The Slow Weekend <letter@slowweekend.example>", subject: "Nine streams, one flask of tea",
		html: newsletterHTML, inlineImages: []string{"hills.png"},
	},
	{
		age: 2*day + 6*time.Hour, contact: "Billing <no-reply@carrier.example>", subject: "Your monthly bill is ready",
		text: "Your bill is due on the 25th. Open Bills in Dialpost to see each charge and to download the invoice.",
	},
	{
		age: 3*day + 2*time.Hour, contact: zhouMing, subject: "Photos from the weekend",
		text:  "I put them all in the family group. These two are my favourites. Mum wants the first one printed.",
		files: []string{"Tea hills.png", "Lake at dusk.png"},
	},
	{
		age: 4*day + 5*time.Hour, contact: "Harbour Library <loans@harbourlibrary.example>", subject: "Two books are due soon",
		text: "Renew them online within a week: https://harbourlibrary.example/loans\n\n- A Field Guide to River Birds\n- Type for Small Screens",
	},
	{
		age: 5*day + time.Hour, contact: "青禾物业 <service@qinghe.example>", subject: "关于周二上午停水的通知",
		text: "尊敬的业主：\n\n因二次供水设备清洗，3 号楼将于周二 9:00 至 12:00 暂停供水，请提前做好储水准备。\n\n青禾物业服务中心",
	},
	{
		age: 6*day + 4*time.Hour, role: mail.RoleSent, contact: chenJing, subject: "报销单据",
		text: "陈静你好，\n\n上月出差的报销单见附件，请查收。\n\n于岚", files: []string{"Expenses.pdf"},
	},
	{
		age: 8*day + 7*time.Hour, contact: "Zoé Laurent <zoe@atelier.example>", subject: "Café next week?", isStarred: true,
		text: "I'm in Hangzhou from Tuesday to Friday. Is the little place by the canal still there? I owe you a coffee.\n\nZoé",
	},
	{
		age: 12 * day, contact: "山间书店 <orders@shanjian.example>", subject: "你的订单已发货",
		text: "订单 204518337 已发出，预计后天送达。\n\n《城市里的树》 × 1\n《一年四季的茶》 × 1",
	},
	{
		age: 19 * day, role: mail.RoleArchive, contact: "Lakeside Dental <desk@lakesidedental.example>", subject: "Your check-up",
		text: "Thank you for coming in. Your next check-up is due in six months.",
	},
	{
		age: 3 * day, role: mail.RoleTrash, contact: "Pedal City <news@pedalcity.example>", subject: "Your ride summary",
		text: "You rode 42 km last month, over 11 trips.",
	},
	{
		age: 30 * time.Hour, role: mail.RoleSpam, contact: "Prize desk <winner@prizes.example>", subject: "You have been selected!",
		text: "Claim your prize today by replying with your bank details.", isUnread: true,
	},
}
