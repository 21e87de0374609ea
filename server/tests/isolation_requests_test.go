package tests

// foreignRequest is a valid request that names another user's resource through a $placeholder.
// $ownAccount is the caller's own account, and $new an unused ID. A body that is not JSON is sent as bytes.
type foreignRequest struct {
	path, body string
}

const (
	newFileFields  = `"name":"a.txt","mime":"text/plain","sizeBytes":1,"sha256":"0000000000000000000000000000000000000000000000000000000000000000"`
	mailFields     = `"to":[{"name":"","address":"maya@harbour.example"}],"cc":[],"bcc":[],"subject":"a","bodyHtml":"a"`
	connectionJSON = `{"password":"dialpost-dev","servers":{
		"imap":{"host":"imap.post.example","port":993,"security":"tls","username":"al@post.example"},
		"smtp":{"host":"smtp.post.example","port":465,"security":"tls","username":"al@post.example"}}}`

	ownMail           = `{` + mailFields + `,"accountId":"$ownAccount","attachments":[]}`
	foreignAccount    = `{` + mailFields + `,"accountId":"$account","attachments":[]}`
	foreignAttachment = `{` + mailFields + `,"accountId":"$ownAccount","attachments":[{"id":"$file","origin":"drive","name":"a","mime":"text/plain","sizeBytes":1,"isLink":false}]}`
	foreignOriginal   = `{` + mailFields + `,"accountId":"$ownAccount","attachments":[],"original":{"mailId":"$message","mode":"forward","quoteHeader":"","isQuoted":true}}`
)

var foreignRequestsByRoute = map[string][]foreignRequest{
	"DELETE /sessions/{id}":   {{"/sessions/$session", ""}},
	"POST /ai/summarise":      {{"/ai/summarise", `{"mailId":"$message"}`}},
	"POST /ai/reply":          {{"/ai/reply", `{"mailId":"$message"}`}},
	"POST /invoices/{id}/pdf": {{"/invoices/$invoice/pdf", ""}},
	"POST /support/messages":  {{"/support/messages", `{"id":"$message","text":"a"}`}},
	"POST /feedback":          {{"/feedback", `{"id":"$new","text":"a","screenshotFileId":"$file"}`}},

	"POST /accounts":                {{"/accounts", `{"id":"$account","address":"al@post.example","connection":` + connectionJSON + `}`}},
	"DELETE /accounts/{id}":         {{"/accounts/$account", ""}},
	"GET /accounts/{id}/connection": {{"/accounts/$account/connection", ""}},
	"PUT /accounts/{id}/connection": {{"/accounts/$account/connection", connectionJSON}},
	"POST /accounts/{id}/sync":      {{"/accounts/$account/sync", ""}},
	"PUT /accounts/{id}/identity":   {{"/accounts/$account/identity", `{"displayName":"a","signature":"a"}`}},
	"GET /accounts/{id}/folders":    {{"/accounts/$account/folders", ""}},

	"GET /folders/{id}/mails":      {{"/folders/$mailFolder/mails", ""}},
	"DELETE /folders/{id}/mails":   {{"/folders/$mailFolder/mails", ""}},
	"GET /mails":                   {{"/mails?q=confidential&accountId=$account", ""}},
	"GET /mails/{id}":              {{"/mails/$message", ""}},
	"GET /mails/{id}/conversation": {{"/mails/$message/conversation", ""}},
	"POST /mail-triage":            {{"/mail-triage", `{"mailIds":["$message"],"action":"star"}`}},
	"GET /attachments/{id}":        {{"/attachments/$attachment", ""}},
	"POST /mails/{id}/share":       {{"/mails/$message/share", ""}},
	"DELETE /mails/{id}/share":     {{"/mails/$message/share", ""}},
	"DELETE /links/{id}":           {{"/links/$link", ""}},

	"GET /drafts/{id}":    {{"/drafts/$draft", ""}},
	"DELETE /drafts/{id}": {{"/drafts/$draft", ""}},
	"PUT /drafts/{id}":    {{"/drafts/$draft", ownMail}, {"/drafts/$new", foreignAccount}},
	"PUT /outbox/{id}": {
		{"/outbox/$send", `{"composition":` + ownMail + `}`},
		{"/outbox/$new", `{"composition":` + foreignAccount + `}`},
		{"/outbox/$new", `{"composition":` + foreignAttachment + `}`},
		{"/outbox/$new", `{"composition":` + foreignOriginal + `}`},
	},
	"DELETE /outbox/{id}":       {{"/outbox/$send", ""}},
	"POST /outbox/{id}/retry":   {{"/outbox/$send/retry", ""}},
	"POST /outbox/{id}/recall":  {{"/outbox/$send/recall", ""}},
	"PUT /messenger-sends/{id}": {{"/messenger-sends/$message", `{"composition":` + ownMail + `}`}, {"/messenger-sends/$new", `{"composition":` + foreignOriginal + `}`}},

	"GET /files": {{"/files?parentId=$directory", ""}, {"/files?groupId=$group", ""}},
	"POST /files": {
		{"/files", `{` + newFileFields + `,"id":"$upload"}`},
		{"/files", `{` + newFileFields + `,"parentId":"$directory"}`},
		{"/files", `{` + newFileFields + `,"groupId":"$group"}`},
	},
	"PUT /files/{id}/parts/{n}":         {{"/files/$upload/parts/1", "part"}},
	"POST /files/{id}/complete":         {{"/files/$upload/complete", ""}},
	"DELETE /files/{id}/upload":         {{"/files/$upload/upload", ""}},
	"GET /files/{id}":                   {{"/files/$file", ""}},
	"PATCH /files/{id}":                 {{"/files/$file", `{"name":"a"}`}},
	"DELETE /files/{id}":                {{"/files/$file", ""}},
	"GET /files/{id}/details":           {{"/files/$file/details", ""}},
	"GET /files/{id}/thumbnail":         {{"/files/$file/thumbnail", ""}},
	"POST /files/{id}/copy":             {{"/files/$file/copy", `{}`}},
	"POST /files/{id}/share":            {{"/files/$file/share", ""}},
	"DELETE /files/{id}/share":          {{"/files/$file/share", ""}},
	"POST /mails/{id}/save-attachments": {{"/mails/$message/save-attachments", `{}`}},
	"PUT /backup/exclusions/{id}":       {{"/backup/exclusions/$file", ""}},
	"POST /drive/folders":               {{"/drive/folders", `{"name":"a","id":"$directory"}`}, {"/drive/folders", `{"name":"a","parentId":"$directory"}`}},
	"POST /drive/move":                  {{"/drive/move", `{"ids":["$file"]}`}},
	"POST /drive/delete":                {{"/drive/delete", `{"ids":["$file"]}`}},
	"POST /drive/restore":               {{"/drive/restore", `{"ids":["$trashed"]}`}},
	"POST /drive/purge":                 {{"/drive/purge", `{"ids":["$trashed"]}`}},
	"GET /drive/trash":                  {{"/drive/trash?groupId=$group", ""}},
	"DELETE /drive/trash":               {{"/drive/trash?groupId=$group", ""}},

	"POST /groups":                         {{"/groups", `{"id":"$group","name":"a"}`}},
	"GET /groups/{id}":                     {{"/groups/$group", ""}},
	"PATCH /groups/{id}":                   {{"/groups/$group", `{"name":"a"}`}},
	"DELETE /groups/{id}":                  {{"/groups/$group", ""}},
	"DELETE /groups/{id}/members/{userId}": {{"/groups/$group/members/$user", ""}},
	"POST /groups/{id}/invitations":        {{"/groups/$group/invitations", `{"phone":"13900009999"}`}},
	"POST /groups/{id}/invite-link":        {{"/groups/$group/invite-link", ""}},
	"DELETE /group-invitations/{id}":       {{"/group-invitations/$invitation", ""}},
	"POST /group-invitations/{id}/accept":  {{"/group-invitations/$invitation/accept", ""}},

	"GET /notes/{id}":                           {{"/notes/$note", ""}},
	"PUT /notes/{id}":                           {{"/notes/$note", `{"title":"a","body":"a","baseRevision":1,"editorId":"$new"}`}},
	"DELETE /notes/{id}":                        {{"/notes/$note", ""}},
	"POST /notes/{id}/restore":                  {{"/notes/$note/restore", ""}},
	"POST /notes/{id}/scan":                     {{"/notes/$new/scan", `{"fileId":"$file"}`}, {"/notes/$note/scan", `{"fileId":"$file"}`}},
	"PUT /notes/{id}/recording":                 {{"/notes/$note/recording", `{"title":"a"}`}},
	"PUT /notes/{id}/recording/audio":           {{"/notes/$recording/recording/audio?offset=0", "ab"}},
	"POST /notes/{id}/recording/stop":           {{"/notes/$recording/recording/stop", `{"totalBytes":0,"generateMinutes":true}`}},
	"POST /notes/{id}/recording/import":         {{"/notes/$new/recording/import", `{"fileId":"$file"}`}},
	"POST /notes/{id}/recording/retry":          {{"/notes/$recording/recording/retry", ""}},
	"GET /notes/{id}/transcript":                {{"/notes/$recording/transcript", ""}},
	"PUT /notes/{id}/speakers/{speaker}":        {{"/notes/$recording/speakers/1", `{"name":"a"}`}},
	"POST /notes/{id}/speakers/{speaker}/merge": {{"/notes/$recording/speakers/1/merge", `{"into":"2"}`}},
	"PATCH /notes/{id}/segments/{startMs}":      {{"/notes/$recording/segments/0", `{"text":"a"}`}},
	"POST /notes/{id}/minutes":                  {{"/notes/$recording/minutes", ""}},
}
