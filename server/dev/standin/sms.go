package standin

import (
	"log/slog"
	"net/http"
	"regexp"
	"slices"
	"sync"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// TextMessage is one SMS that the gateway accepted.
type TextMessage struct {
	Phone string `json:"phone"`
	Text  string `json:"text"`
}

// SMS is an SMS gateway that keeps its messages in memory, and logs them for a developer to read.
type SMS struct {
	HTTPService
	mutex    sync.Mutex
	messages []TextMessage
}

// StartSMS starts an SMS gateway.
func StartSMS() *SMS {
	sms := &SMS{}
	routes := http.NewServeMux()
	routes.HandleFunc("POST /messages", sms.acceptMessage)
	sms.start(routes)
	return sms
}

func (s *SMS) acceptMessage(writer http.ResponseWriter, request *http.Request) {
	var message TextMessage
	if !readJSON(writer, request, &message) {
		return
	}
	slog.Warn("SMS stand-in", "phone", message.Phone, "text", message.Text)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = slices.Insert(s.messages, 0, message)
	writer.WriteHeader(http.StatusAccepted)
}

// ListMessages returns the messages to an E.164 number, newest first.
func (s *SMS) ListMessages(phone string) []TextMessage {
	return slices.DeleteFunc(s.ListAllMessages(), func(message TextMessage) bool { return message.Phone != phone })
}

// ListAllMessages returns the messages to every number, newest first.
func (s *SMS) ListAllMessages() []TextMessage {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]TextMessage{}, s.messages...)
}

// GetLatestCode returns the newest sign-in code that was sent to an E.164 number, or "".
func (s *SMS) GetLatestCode(phone string) string {
	for _, message := range s.ListMessages(phone) {
		if code := codePattern.FindString(message.Text); code != "" {
			return code
		}
	}
	return ""
}
