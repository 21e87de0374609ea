package imapsync

import (
	"cmp"
	"errors"
	"io"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
)

// maxMessageBytes exceeds what the large providers accept. The rest of a longer message is not cached.
const maxMessageBytes = 100 << 20

// fetchedMessage holds the items that a FETCH asked for.
type fetchedMessage struct {
	uid        imap.UID
	flags      messageFlags
	receivedAt time.Time
	// content is the requested section. It is nil if the server sent none.
	content []byte
}

// readMessages passes each response of command to handle as it arrives, and closes command.
func readMessages(command *imapclient.FetchCommand, handle func(fetchedMessage) error) error {
	for data := command.Next(); data != nil; data = command.Next() {
		message, err := readMessage(data)
		if err != nil {
			// The connection is broken. Close would read it again, concurrently with go-imap's own goroutine.
			return err
		}
		if message.uid == 0 {
			continue
		}
		if err := handle(message); err != nil {
			return cmp.Or(err, command.Close())
		}
	}
	return command.Close()
}

func readMessage(data *imapclient.FetchMessageData) (message fetchedMessage, err error) {
	for item := data.Next(); item != nil; item = data.Next() {
		switch item := item.(type) {
		case imapclient.FetchItemDataUID:
			message.uid = item.UID
		case imapclient.FetchItemDataFlags:
			message.flags = parseFlags(item.Flags)
		case imapclient.FetchItemDataInternalDate:
			message.receivedAt = item.Time
		case imapclient.FetchItemDataBodySection:
			if item.Literal != nil && item.Literal.Size() > 0 {
				message.content = make([]byte, min(item.Literal.Size(), maxMessageBytes))
				if _, err := io.ReadFull(item.Literal, message.content); err != nil {
					return message, err
				}
			}
		}
	}
	return message, nil
}

// isResponse reports that the server answered a command with NO or BAD, and so is still connected.
func isResponse(err error) bool {
	response, hasResponse := errors.AsType[*imap.Error](err)
	return hasResponse && response.Type != imap.StatusResponseTypeBye
}
