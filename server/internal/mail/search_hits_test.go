package mail_test

import (
	"bytes"
	"cmp"
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/mail/mailtest"
)

// generateTime returns an ordinary or an extreme time. Half are within a microsecond of a period's start.
func generateTime(random *rand.Rand) time.Time {
	const periodDuration = 14 * 24 * time.Hour
	years := []int{0, 1890, 1969, 2026, 2027, 2027, 2027, 2400}
	zone := time.FixedZone("", (random.IntN(25)-12)*3600)
	instant := time.Date(years[random.IntN(len(years))], time.January, 20+random.IntN(70), random.IntN(24), 0, 0, 0, zone)
	if random.IntN(2) == 0 {
		return instant
	}
	return instant.Truncate(periodDuration).Add(time.Duration(random.IntN(3)-1) * time.Microsecond)
}

func TestSearchAgreesWithALinearScan(t *testing.T) {
	t.Parallel()
	fixture := mailtest.New(t)
	random := rand.New(rand.NewPCG(1, 2))
	words := []string{"common", "common", "common", "common", "frequent", "frequent", "rare"}
	folderIDs := []uuid.UUID{fixture.GetFolderID(fixture.Home, mail.RoleInbox), fixture.GetFolderID(fixture.Home, mail.RoleSent)}
	batch := make([]mail.Incoming, 120)
	for index := range batch {
		batch[index] = mail.Incoming{
			ID: uuid.New(), FolderID: folderIDs[random.IntN(2)], ReceivedAt: generateTime(random), Read: random.IntN(2) == 0,
			Raw: mailtest.Message{Subject: fmt.Sprint(index), HTML: words[random.IntN(len(words))]}.Encode(),
		}
	}
	_, err := fixture.Mails.Ingest(t.Context(), fixture.Home.ID, batch, nil)
	require.NoError(t, err)
	require.NoError(t, fixture.Mails.MergeSearchIndex(t.Context()))
	slices.SortFunc(batch, func(first, second mail.Incoming) int {
		return cmp.Or(second.ReceivedAt.Compare(first.ReceivedAt), bytes.Compare(second.ID[:], first.ID[:]))
	})

	for _, request := range []mail.SearchRequest{{Text: "common"}, {Text: "common", Unread: true}, {Text: "frequent"}, {Text: "rare"}} {
		var expected, actual []uuid.UUID
		for _, incoming := range batch {
			if bytes.Contains(incoming.Raw, []byte(request.Text)) && (!request.Unread || !incoming.Read) {
				expected = append(expected, incoming.ID)
			}
		}
		for _, hit := range searchMails(t, fixture, request) {
			actual = append(actual, hit.ID)
		}
		assert.Equal(t, expected, actual, "%+v", request)
	}
}
