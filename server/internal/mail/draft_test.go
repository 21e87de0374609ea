package mail_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
)

func saveDraft(t *testing.T, fixture *mailtest.Fixture, draftID uuid.UUID, subject string) uuid.UUID {
	draft := mail.Draft{ID: draftID, AccountID: fixture.Home.ID, Subject: subject, HTML: "<p>Text</p>"}
	require.NoError(t, fixture.Mails.SaveDraft(fixture.DB, fixture.User.ID, draft))
	return draftID
}

func TestSavingADraftAgainReplacesIt(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	draftID := saveDraft(t, fixture, uuid.New(), "First")

	saveDraft(t, fixture, draftID, "Second")

	assert.Equal(t, []string{"Second"}, fixture.ListSubjects(mail.RoleDrafts))
}

func TestSearchFindsADraftByItsLatestText(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	draftID := saveDraft(t, fixture, uuid.New(), "First")
	fixture.Clock.Advance(time.Minute)

	saveDraft(t, fixture, draftID, "Second")

	assert.Empty(t, searchSubjects(t, fixture, "first"))
	assert.Equal(t, []string{"Second"}, searchSubjects(t, fixture, "second"))
}

func TestDraftCannotReplaceAReceivedMailOrAnotherUsersDraft(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)

	for _, mailID := range []uuid.UUID{fixture.Deliver(mailtest.Message{}), saveDraft(t, fixture.WithNewUser(), uuid.New(), "Private")} {
		err := fixture.Mails.SaveDraft(fixture.DB, fixture.User.ID, mail.Draft{ID: mailID, AccountID: fixture.Home.ID})

		assert.True(t, apperror.HasKind(err, apperror.NotFound))
	}
}

func TestDraftIsNotArchived(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)

	fixture.Triage(mail.ActionArchive, saveDraft(t, fixture, uuid.New(), "Unsent"))

	assert.Equal(t, []string{"Unsent"}, fixture.ListSubjects(mail.RoleDrafts))
}
