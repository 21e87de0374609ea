package mail

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"dialpost.example/server/internal/mimeparse"
	"dialpost.example/server/internal/search"
)

// maxInlineBytes bounds the images that one response embeds. Further images are listed as attachments.
const maxInlineBytes = 8 << 20

// record is a parsed mail that is ready to be stored.
type record struct {
	Detail
	tokens search.Tokens
	// raw is nil when the raw message is not kept.
	raw []byte
	// contents holds the bytes of each of Attachments.
	contents    [][]byte
	shouldAlert bool
}

func buildRecord(incoming Incoming, target ingestTarget) record {
	message := mimeparse.Parse(incoming.Raw)
	role := target.folders[incoming.FolderID].Role
	built := record{shouldAlert: incoming.Alert && !incoming.Read && role == RoleInbox}
	built.Mail = Mail{
		ID: incoming.ID, UserID: target.account.UserID, AccountID: target.account.ID, FolderID: incoming.FolderID, Role: role,
		From: message.From, To: message.To, Subject: message.Subject, Snippet: message.Snippet,
		ReceivedAt: cmp.Or(incoming.ReceivedAt, target.now).Truncate(time.Microsecond),
		Read:       incoming.Read, Starred: incoming.Starred,
		ContentHash: search.Hash(target.searchKey, incoming.Raw),
	}
	built.Body = Body{
		MailID: incoming.ID,
		Headers: Headers{
			Cc: message.Cc, Bcc: message.Bcc, ReplyTo: message.ReplyTo,
			MessageID: message.MessageID, InReplyTo: message.InReplyTo, References: message.References,
		},
		HTML: message.Body.HTML, Text: message.Body.Text,
		HasRemoteImages: message.Body.HasRemoteImages, HasOwnColors: message.Body.HasOwnColors,
	}
	if len(incoming.Bcc) > 0 {
		built.Body.Headers.Bcc = incoming.Bcc
	}
	if target.account.Kind == KindHome {
		built.raw, built.QuotaBytes = incoming.Raw, int64(len(incoming.Raw))
	}
	built.addAttachments(message.Attachments)
	built.tokens = buildTokens(built.Detail, target.searchKey)
	return built
}

func (r *record) addAttachments(parts []mimeparse.Attachment) {
	inlineBytes := 0
	for position, part := range parts {
		isInline := part.Inline && inlineBytes+len(part.Content) <= maxInlineBytes
		if isInline {
			inlineBytes += len(part.Content)
		} else {
			r.HasAttachments = true
		}
		r.contents = append(r.contents, part.Content)
		r.Attachments = append(r.Attachments, Attachment{
			ID: uuid.New(), MailID: r.ID, Position: position, Name: part.Name, MIME: part.MIME,
			ContentID: part.ContentID, Inline: isInline, SizeBytes: int64(len(part.Content)),
		})
	}
}

// buildTokens returns what search and the conversation look a mail up by.
func buildTokens(detail Detail, searchKey []byte) search.Tokens {
	headers := detail.Body.Headers
	indexer := search.NewIndexer(searchKey)
	indexer.AddPrefixes(detail.Subject)
	for _, address := range slices.Concat([]Address{detail.From}, detail.To, headers.Cc, headers.Bcc) {
		indexAddress(indexer, address)
	}
	for _, file := range detail.ListFiles() {
		indexer.AddPrefixes(file.Name)
	}
	indexer.AddText(detail.Body.Text)
	indexer.AddTokens(buildConversationTokens(headers, searchKey)...)
	indexer.AddTokens(buildPeriodToken(detail.ReceivedAt, searchKey))
	return indexer.Tokens()
}

func indexAddress(indexer *search.Indexer, address Address) {
	indexer.AddPrefixes(address.Name)
	indexer.AddPrefixes(address.Address)
}
