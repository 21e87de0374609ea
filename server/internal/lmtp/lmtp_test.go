package lmtp_test

import (
	"bytes"
	"context"
	"net"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/lmtp"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
	"dialpost.example/server/internal/testenv"
)

func startListener(t *testing.T) (*mailtest.Fixture, string) {
	t.Parallel()
	fixture := mailtest.New(t)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	testenv.RunInBackground(t, func(ctx context.Context) error { return lmtp.Serve(ctx, listener, fixture.Mails) })
	return fixture, listener.Addr().String()
}

func getReplyCode(t *testing.T, err error) int {
	var reply *smtp.SMTPError
	require.ErrorAs(t, err, &reply)
	return reply.Code
}

func TestEachRecipientGetsOneCopy(t *testing.T) {
	first, address := startListener(t)
	second := first.WithNewUser()
	raw := mailtest.Message{Subject: "Hello"}.Encode()

	require.NoError(t, standin.DeliverMail(t.Context(), address, raw, first.Home.Address, second.Home.Address, "+86"+first.Home.Address))

	assert.Equal(t, []string{"Hello"}, first.ListSubjects(mail.RoleInbox))
	assert.Equal(t, []string{"Hello"}, second.ListSubjects(mail.RoleInbox))
}

func TestUnknownRecipientIsRefused(t *testing.T) {
	fixture, address := startListener(t)

	for _, recipient := range []string{"13700000000@dialpost.example", strings.Replace(fixture.Home.Address, "dialpost", "other", 1)} {
		err := standin.DeliverMail(t.Context(), address, mailtest.Message{}.Encode(), recipient)

		assert.Equal(t, 550, getReplyCode(t, err), recipient)
	}
}

func TestOversizedMailIsRefused(t *testing.T) {
	fixture, address := startListener(t)
	line := []byte(strings.Repeat("x", 1022) + "\r\n")

	err := standin.DeliverMail(t.Context(), address, bytes.Repeat(line, lmtp.MaxMessageBytes/len(line)+1), fixture.Home.Address)

	assert.Equal(t, 552, getReplyCode(t, err))
}

func TestLongLineIsAccepted(t *testing.T) {
	fixture, address := startListener(t)
	raw := mailtest.Message{Subject: "Long", HTML: strings.Repeat("<b>word</b> ", 10_000)}.Encode()

	require.NoError(t, standin.DeliverMail(t.Context(), address, raw, fixture.Home.Address))

	assert.Equal(t, []string{"Long"}, fixture.ListSubjects(mail.RoleInbox))
}

func TestSpamVerdictFilesMailUnderSpam(t *testing.T) {
	fixture, address := startListener(t)

	for subject, headers := range map[string][]string{
		"SpamAssassin": {"X-Spam-Flag: YES"},
		"Rspamd":       {"X-Spam: Yes"},
		"Forged no":    {"X-Spam-Status: No, score=0", "X-Spam-Status: Yes, score=9"},
		"Broken field": {"X-Broken: \x01", "X-Spam-Flag: YES"},
		"Clean":        {"X-Spam-Status: No, tests=BAYES_00"},
	} {
		raw := mailtest.Message{Subject: subject, Headers: headers}.Encode()
		require.NoError(t, standin.DeliverMail(t.Context(), address, raw, fixture.Home.Address))
	}

	assert.Equal(t, []string{"Clean"}, fixture.ListSubjects(mail.RoleInbox))
	assert.Len(t, fixture.ListSubjects(mail.RoleSpam), 4)
}

func TestRetryAfterALostReplyIsStoredOnce(t *testing.T) {
	fixture, address := startListener(t)
	raw := mailtest.Message{Subject: "Once", Headers: []string{"Message-ID: <once@studio.example>"}}.Encode()

	for range 2 {
		require.NoError(t, standin.DeliverMail(t.Context(), address, raw, fixture.Home.Address))
	}

	assert.Equal(t, []string{"Once"}, fixture.ListSubjects(mail.RoleInbox))
}

func TestInternalFailureIsTemporary(t *testing.T) {
	fixture, address := startListener(t)
	require.NoError(t, fixture.DB.Exec("DROP TABLE mail_tokens").Error)

	err := standin.DeliverMail(t.Context(), address, mailtest.Message{}.Encode(), fixture.Home.Address)

	assert.Equal(t, 451, getReplyCode(t, err))
	assert.Empty(t, fixture.ListSubjects(mail.RoleInbox))
}

func TestFullMailboxDefersMail(t *testing.T) {
	fixture, address := startListener(t)
	require.NoError(t, fixture.DB.Exec("UPDATE users SET storage_used_bytes = storage_quota_bytes + ?", 1<<30).Error)

	err := standin.DeliverMail(t.Context(), address, mailtest.Message{}.Encode(), fixture.Home.Address)

	assert.Equal(t, 452, getReplyCode(t, err))
}
