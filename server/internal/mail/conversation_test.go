package mail_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
)

func buildReply(messageID, parentID string) mailtest.Message {
	return mailtest.Message{Subject: messageID, Headers: []string{"Message-ID: <" + messageID + "@x>", "In-Reply-To: <" + parentID + "@x>"}}
}

func getConversation(t *testing.T, fixture *mailtest.Fixture, mailID uuid.UUID) []string {
	conversation, err := fixture.Mails.GetConversation(t.Context(), fixture.User.ID, mailID)
	require.NoError(t, err)
	return mailtest.GetSubjects(conversation)
}

func TestConversationFollowsRepliesInAnyOrderOfArrival(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	lastID := fixture.Deliver(buildReply("d", "c"))
	fixture.Deliver(buildReply("b", "a"))
	fixture.Deliver(buildReply("unrelated", "other"))
	fixture.DeliverTo(fixture.Home, mail.RoleSent, buildReply("c", "b"))

	assert.Equal(t, []string{"d", "b", "c"}, getConversation(t, fixture, lastID))
}

func TestConversationBridgesAMissingMailByReferences(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	firstID := fixture.Deliver(mailtest.Message{Subject: "First", Headers: []string{"Message-ID: <a@x>"}})
	fixture.Deliver(mailtest.Message{Subject: "Third", Headers: []string{"Message-ID: <c@x>", "References: <a@x> <b@x>"}})

	assert.Equal(t, []string{"First", "Third"}, getConversation(t, fixture, firstID))
}

func TestConversationOmitsTrashedMail(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	firstID := fixture.Deliver(buildReply("b", "a"))
	fixture.Triage(mail.ActionTrash, fixture.Deliver(buildReply("c", "b")))

	assert.Equal(t, []string{"b"}, getConversation(t, fixture, firstID))
}

func TestMailsWithoutMessageIDsAreSeparateConversations(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	firstID := fixture.Deliver(mailtest.Message{Subject: "First"})
	fixture.Deliver(mailtest.Message{Subject: "Second"})

	assert.Equal(t, []string{"First"}, getConversation(t, fixture, firstID))
}
