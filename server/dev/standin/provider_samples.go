package standin

import (
	"fmt"
	"strings"
	"time"

	"github.com/emersion/go-imap/v2"
)

// providerSample is a fictional mail. contact is its sender, or its recipient in the sent folder.
type providerSample struct {
	folderName, contact, subject, text string
	age                                time.Duration
	flags                              []imap.Flag
}

const sampleSentFolder = "已发送"

var (
	sampleRead    = []imap.Flag{imap.FlagSeen}
	sampleStarred = []imap.Flag{imap.FlagSeen, imap.FlagFlagged}
)

// providerSamples are oldest first, as their UIDs would be.
var providerSamples = []providerSample{
	{"Receipts", "Harbour Books <orders@harbourbooks.example>", "Your order has shipped",
		"Two books are on their way and should arrive on Thursday.", 500 * time.Hour, sampleRead},
	{"Travel/Kyoto", "Kamogawa Guesthouse <stay@kamogawa.example>", "Booking confirmed: three nights in April",
		"We look forward to welcoming you. Check-in is from 15:00.", 310 * time.Hour, sampleStarred},
	{"INBOX", "City Library <notices@library.example>", "A reserved book is ready to collect",
		"We will hold it at the front desk for seven days.", 140 * time.Hour, sampleRead},
	{"INBOX", "王老师 <wang@pottery.example>", "周六陶艺课改到下午两点",
		"这周六的课改到下午两点，上次做的杯子已经烧好了，记得来取。", 75 * time.Hour, sampleStarred},
	{sampleSentFolder, "王老师 <wang@pottery.example>", "Re: 周六陶艺课改到下午两点",
		"好的，周六见！", 74 * time.Hour, sampleRead},
	{"Junk", "Prize Desk <win@prizes.example>", "You have been selected",
		"Reply with your bank details to claim your prize.", 50 * time.Hour, nil},
	{"INBOX", "Riverside Running Club <hello@riverside.example>", "Sunday's route: the old canal",
		"We meet at the east gate at 7:30. It is 10 km, flat all the way, with breakfast after.", 27 * time.Hour, sampleRead},
	{"INBOX", "Garden Court Management <office@gardencourt.example>", "Water off on Tuesday morning",
		"The supply to buildings 3 and 4 will be off from 9:00 to 11:30 while we replace a valve.", 6 * time.Hour, nil},
	{"INBOX", "Sofia Marin <sofia@marin.example>", "Photos from the reunion",
		"I finally sorted them. Tell me which ones you would like printed.", 80 * time.Minute, nil},
}

func addSampleMail(mailbox *ProviderMailbox, address string) {
	for index, sample := range providerSamples {
		from, to := sample.contact, address
		if sample.folderName == sampleSentFolder {
			from, to = to, from
		}
		date := time.Now().Add(-sample.age)
		lines := []string{
			"From: " + from, "To: " + to, "Subject: " + sample.subject, "Date: " + date.Format(time.RFC1123Z),
			fmt.Sprintf("Message-ID: <sample-%d@%s>", index, ProviderDomain), "Content-Type: text/plain; charset=utf-8",
			"", sample.text, "",
		}
		mailbox.AddMessage(sample.folderName, []byte(strings.Join(lines, "\r\n")), date, sample.flags...)
	}
}
