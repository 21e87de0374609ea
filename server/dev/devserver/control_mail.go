package devserver

import (
	"bytes"
	"cmp"
	"strings"

	"github.com/gin-gonic/gin"
	gomail "github.com/wneessen/go-mail"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/phone"
)

// mailCommand describes a mail to deliver. Only To, a home address or a phone number, is required.
type mailCommand struct {
	To      string `binding:"required" json:"to"`
	From    string `json:"from"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
	// Headers holds further header fields, such as X-Spam-Flag.
	Headers     map[gomail.Header]string `json:"headers"`
	Attachments []struct {
		Name    string `json:"name"`
		Content string `json:"content"`
	} `json:"attachments"`
}

func (s *Server) deliverMail(c *gin.Context, command mailCommand) error {
	if number, err := phone.Parse(command.To); err == nil {
		command.To = phone.FormatHomeAddress(number, s.App.Config.HomeDomain)
	}
	message := gomail.NewMsg()
	if err := message.From(cmp.Or(command.From, "Maya Chen <maya@studio.example>")); err != nil {
		return err
	}
	if err := message.To(command.To); err != nil {
		return err
	}
	message.Subject(command.Subject)
	message.SetBodyString(gomail.TypeTextPlain, command.Text)
	if command.HTML != "" {
		message.SetBodyString(gomail.TypeTextHTML, command.HTML)
	}
	for name, value := range command.Headers {
		message.SetGenHeader(name, value)
	}
	for _, attachment := range command.Attachments {
		message.AttachReadSeeker(attachment.Name, strings.NewReader(attachment.Content))
	}
	var raw bytes.Buffer
	if _, err := message.WriteTo(&raw); err != nil {
		return err
	}
	return standin.DeliverMail(c, s.LMTPAddress, raw.Bytes(), command.To)
}
