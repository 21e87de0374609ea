package mimeparse

import (
	"cmp"
	"path"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"dialpost.example/server/internal/textformat"
)

const (
	maxFileNameLength = 255
	binaryMediaType   = "application/octet-stream"
)

// Attachment is a file or an inline part.
type Attachment struct {
	// Name is never empty and holds no directory.
	Name string
	MIME string
	// ContentID has no angle brackets, and may be empty.
	ContentID string
	// Inline reports that the body displays the part through a cid URL.
	Inline bool
	// Content is the sender's bytes: a text file keeps its charset.
	Content []byte
}

// getDisposition returns the disposition type of part and its decoded file name.
func getDisposition(part *entity, fallbackCharset string) (disposition, fileName string) {
	// Raw bytes are converted first, because the second byte of a GBK character can be a backslash.
	parseField := func(name string) (string, parameters) {
		charset := cmp.Or(part.parameters["charset"], fallbackCharset)
		return parseParameterizedField(decodeText([]byte(part.header.Get(name)), "", charset))
	}
	disposition, dispositionParameters := parseField("Content-Disposition")
	_, typeParameters := parseField("Content-Type")
	fileName = cmp.Or(dispositionParameters.getText("filename"), typeParameters.getText("name"))
	return disposition, fileName
}

func newAttachment(part *entity, fileName string) Attachment {
	attachment := Attachment{
		MIME:      part.mediaType,
		ContentID: getFirst(parseMessageIDs(decodeText([]byte(part.header.Get("Content-Id")), "", ""))),
		Content:   part.decodeBody(),
	}
	if strings.HasPrefix(attachment.MIME, "multipart/") {
		attachment.MIME = "text/plain"
	}
	if attachment.MIME == binaryMediaType || part.header.Get("Content-Type") == "" {
		attachment.MIME, _, _ = strings.Cut(mimetype.Detect(attachment.Content).String(), ";")
	}
	if attachment.Name = cleanFileName(fileName); attachment.Name == "" {
		attachment.Name = buildDefaultName(attachment)
	}
	return attachment
}

// cleanFileName removes any directory from fileName, and shortens it before its extension.
func cleanFileName(fileName string) string {
	const maxExtensionLength = 16
	fileName = strings.TrimSpace(fileName[strings.LastIndexAny(fileName, `/\`)+1:])
	if strings.Trim(fileName, ".") == "" {
		return ""
	}
	if textformat.Truncate(fileName, maxFileNameLength) == fileName {
		return fileName
	}
	extension := textformat.Truncate(path.Ext(fileName), maxExtensionLength)
	return textformat.Truncate(fileName, maxFileNameLength-len(extension)) + extension
}

// buildDefaultName names an attached mail after its subject, and any other part after its type.
func buildDefaultName(attachment Attachment) string {
	if attachment.MIME == "message/rfc822" {
		subject := ParseHeader(attachment.Content).Subject
		return cleanFileName(cmp.Or(strings.NewReplacer("/", "-", `\`, "-").Replace(subject), "message") + ".eml")
	}
	if knownType := mimetype.Lookup(attachment.MIME); knownType != nil {
		return "attachment" + knownType.Extension()
	}
	return "attachment" + mimetype.Detect(attachment.Content).Extension()
}

// markInlineParts marks the images that contentIDs refers to. Senders differ in case between the two
// places, or refer to a part by its file name.
func markInlineParts(attachments []Attachment, contentIDs []string) {
	referencesByKey := make(map[string]string, len(contentIDs))
	for _, contentID := range contentIDs {
		referencesByKey[strings.ToLower(contentID)] = contentID
	}
	for index := range attachments {
		attachment := &attachments[index]
		key := strings.ToLower(cmp.Or(attachment.ContentID, attachment.Name))
		if reference, isReferenced := referencesByKey[key]; isReferenced && strings.HasPrefix(attachment.MIME, "image/") {
			attachment.ContentID, attachment.Inline = reference, true
			delete(referencesByKey, key)
		}
	}
}
