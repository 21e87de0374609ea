package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
)

func suggestContacts(t *testing.T, fixture *mailtest.Fixture, text string) []mail.Address {
	contacts, err := fixture.Mails.SuggestCorrespondents(t.Context(), fixture.User.ID, text)
	require.NoError(t, err)
	return contacts
}

func TestSuggestionsPutPeopleWrittenToFirst(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.DeliverTo(fixture.Home, mail.RoleSent, mailtest.Message{To: "Maya Chen <maya@studio.example>"})
	fixture.Deliver(mailtest.Message{From: "Mark <mark@shop.example>"})
	fixture.Deliver(mailtest.Message{From: "Lin <lin@shop.example>"})

	expected := []mail.Address{{Name: "Maya Chen", Address: "maya@studio.example"}, {Name: "Mark", Address: "mark@shop.example"}}
	assert.Equal(t, expected, suggestContacts(t, fixture, "ma"))
}

func TestSuggestionLearnsANameOnce(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.DeliverTo(fixture.Home, mail.RoleSent, mailtest.Message{To: "jing@tea.example"})
	fixture.Deliver(mailtest.Message{From: "陈静 <jing@tea.example>"})
	fixture.Deliver(mailtest.Message{From: "Someone else <JING@tea.example>"})

	assert.Equal(t, []mail.Address{{Name: "陈静", Address: "jing@tea.example"}}, suggestContacts(t, fixture, "陈"))
}

func TestSuggestionsOmitSpamAndUnattendedSenders(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	fixture.DeliverTo(fixture.Home, mail.RoleSpam, mailtest.Message{From: "prize@lottery.example"})
	fixture.Deliver(mailtest.Message{From: "no-reply@shop.example"})

	assert.Empty(t, suggestContacts(t, fixture, ""))
}
