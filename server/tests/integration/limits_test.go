//go:build integration

package integration

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/png"
	"io"
	"math/rand/v2"
	"net/http"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
)

const (
	memoryCapBytes = 1 << 30
	nestingDepth   = 50_000
)

func buildNestedMIME() []byte {
	message := bytes.NewBufferString("Subject: Nested MIME\r\n")
	for depth := range nestingDepth {
		fmt.Fprintf(message, "Content-Type: multipart/mixed; boundary=b%[1]dx\r\n\r\n--b%[1]dx\r\n", depth)
	}
	message.WriteString("\r\nInnermost\r\n")
	return message.Bytes()
}

// buildHugePNG returns a small file whose header claims 60,000 by 60,000 pixels.
func buildHugePNG(t *testing.T) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewRGBA(image.Rect(0, 0, 1, 1))))
	content := encoded.Bytes()
	binary.BigEndian.PutUint32(content[16:], 60_000)
	binary.BigEndian.PutUint32(content[20:], 60_000)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

func TestOversizedInputUnderAMemoryCap(t *testing.T) {
	instance := startInstance(t, startDeployment(t))
	require.NoError(t, unix.Prlimit(instance.GetPID(), unix.RLIMIT_DATA, &unix.Rlimit{Cur: memoryCapBytes, Max: memoryCapBytes}, nil))
	client := signIn(t, instance)
	getNewestMail := func(t *testing.T) generated.Mail {
		return apitest.RequireJSON[generated.Mail](t, client, "GET /mails/"+listAll[generated.MailSummary](t, client, "/inbox/mails")[0].ID.String(), nil)
	}
	hugeImageID := uploadFile(t, client, "huge.png", buildHugePNG(t)).ID

	t.Run("deeply nested MIME is kept", func(t *testing.T) {
		deliverMail(t, instance, buildNestedMIME())

		assert.Equal(t, "Nested MIME", getNewestMail(t).Subject)
	})
	t.Run("deeply nested HTML stays readable", func(t *testing.T) {
		deliverMail(t, instance, []byte("Content-Type: text/html\r\n\r\n"+strings.Repeat("<div><b>", nestingDepth)+"Innermost"))

		assert.Contains(t, getNewestMail(t).BodyHTML, "Innermost")
	})
	t.Run("an oversized mail gets 552", func(t *testing.T) {
		err := standin.DeliverMail(t.Context(), instance.LMTPAddress, bytes.Repeat([]byte("A long line of text.\r\n"), 4<<20), userAddress)

		var refusal *smtp.SMTPError
		require.ErrorAs(t, err, &refusal)
		assert.Equal(t, 552, refusal.Code)
	})
	t.Run("an image with huge dimensions has no thumbnail", func(t *testing.T) {
		assert.Equal(t, "thumbnailUnavailable", apitest.RequireProblem(t, client, "GET /files/"+hugeImageID.String()+"/thumbnail", nil).Code)
	})
	t.Run("an image with huge dimensions is not scanned", func(t *testing.T) {
		assert.Equal(t, "imageTooLarge", apitest.RequireProblem(t, client, "POST /notes/"+uuid.NewString()+"/scan", object{"fileId": hugeImageID}).Code)
	})
	t.Run("an endless body gets 413", func(t *testing.T) {
		request, err := client.NewRequest(t.Context(), "PATCH /me", object{})
		require.NoError(t, err)
		request.Body, request.ContentLength = io.NopCloser(rand.NewChaCha8([32]byte{})), -1

		response, err := client.HTTP.Do(request)

		require.NoError(t, err)
		defer response.Body.Close()
		assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
	})
	t.Run("the instance is still ready", func(t *testing.T) {
		apitest.RequireJSON[any](t, client, "GET /readyz", nil)
	})
}
