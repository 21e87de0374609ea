package tests

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/devserver"
	"dialpost.example/server/internal/billing"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/testenv"
)

func listBills(t *testing.T, client *apiclient.Client) generated.BillList {
	t.Helper()
	return apitest.RequireJSON[generated.BillList](t, client, "GET /bills", nil)
}

func saveLatestInvoice(t *testing.T, client *apiclient.Client) generated.DriveFile {
	t.Helper()
	return apitest.RequireJSON[generated.DriveFile](t, client, "POST /invoices/"+listBills(t, client).Items[0].Invoice.ID.String()+"/pdf", nil)
}

// addPerk adds a perk that expires in an hour, and returns the route that claims it.
func addPerk(t *testing.T, server *devserver.Server) string {
	t.Helper()
	perk := billing.Perk{ID: uuid.New(), Title: "5 GB", CarrierCode: "DATA", ExpiresAt: server.App.Clock.Now().Add(time.Hour)}
	require.NoError(t, server.App.Billing.SavePerk(t.Context(), perk))
	return "POST /perks/" + perk.ID.String() + "/claim"
}

func listPerks(t *testing.T, client *apiclient.Client) []generated.Perk {
	t.Helper()
	return apitest.RequireJSON[generated.ListPerks200JSONResponse](t, client, "GET /perks", nil).Items
}

func TestBillingRefusesAUserWhoIsNotACustomer(t *testing.T) {
	server := startServer(t)
	client := signInNewUser(t, server)

	for _, route := range []string{"GET /bills", "GET /perks", addPerk(t, server), "POST /invoices/" + uuid.NewString() + "/pdf"} {
		assert.Equal(t, "notCarrierCustomer", apitest.RequireProblem(t, client, route, nil).Code, route)
	}
}

func TestCustomerStatusIsRefreshedDaily(t *testing.T) {
	server := startServer(t)
	client := signIn(t, server, customerPhone)
	server.StandIns.Carrier.SetSubscriberID(customerPhone, "")

	server.StandIns.Clock.Advance(24 * time.Hour)
	require.NoError(t, server.App.Auth.RefreshSubscribers(t.Context()))

	testenv.WaitUntil(t, "the user is no customer", func() bool { return !apitest.RequireJSON[generated.User](t, client, "GET /me", nil).IsCarrierCustomer })
}

func TestBillsComeNewestFirst(t *testing.T) {
	bills := listBills(t, signIn(t, startServer(t), customerPhone)).Items

	assert.Greater(t, bills[0].Month, bills[1].Month)
}

func TestCarrierFailureReturnsTheCachedBillsWithTheirDate(t *testing.T) {
	server := startServer(t)
	client := signIn(t, server, customerPhone)
	expected := listBills(t, client)
	expected.IsStale = true

	server.StandIns.Carrier.IsDown.Store(true)

	assert.Equal(t, expected, listBills(t, client))
}

func TestCarrierFailureWithoutCachedBillsIsReported(t *testing.T) {
	server := startServer(t)
	client := signIn(t, server, customerPhone)

	server.StandIns.Carrier.IsDown.Store(true)

	assert.Equal(t, "carrierUnavailable", apitest.RequireProblem(t, client, "GET /bills", nil).Code)
}

func TestInvoiceDownloadsAsAPDF(t *testing.T) {
	client := signIn(t, startServer(t), customerPhone)

	content := apitest.RequireSuccess(t, client, "GET /files/"+saveLatestInvoice(t, client).ID.String(), nil)

	assert.Equal(t, "%PDF-", string(content[:5]))
}

func TestInvoiceIsKeptInTheDriveOnce(t *testing.T) {
	client := signIn(t, startServer(t), customerPhone)
	expected := saveLatestInvoice(t, client)

	saveLatestInvoice(t, client)

	assert.Equal(t, []generated.DriveFile{expected}, apitest.RequireJSON[struct{ Items []generated.DriveFile }](t, client, "GET /files", nil).Items)
}

func TestInvoiceDownloadsWithAFullDrive(t *testing.T) {
	server := startServer(t, map[string]string{"STORAGE_QUOTA_BYTES": "1"})
	client := signIn(t, server, customerPhone)

	assert.NotEmpty(t, apitest.RequireSuccess(t, client, "GET /files/"+saveLatestInvoice(t, client).ID.String(), nil))
}

func TestConcurrentClaimsReachTheCarrierOnce(t *testing.T) {
	server := startServer(t)
	client, route := signIn(t, server, customerPhone), addPerk(t, server)
	var group sync.WaitGroup

	for range 5 {
		group.Go(func() {
			_, err := apiclient.Call[any](t.Context(), client, route, nil)
			assert.NoError(t, err)
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, server.StandIns.Carrier.PerkGrantCount.Load())
}

func TestClaimedPerkIsListedAsClaimed(t *testing.T) {
	server := startServer(t)
	client := signIn(t, server, customerPhone)

	apitest.RequireSuccess(t, client, addPerk(t, server), nil)

	assert.True(t, listPerks(t, client)[0].Claimed)
}

func TestPerkStaysUnclaimedWhenTheCarrierFails(t *testing.T) {
	server := startServer(t)
	client := signIn(t, server, customerPhone)
	server.StandIns.Carrier.IsDown.Store(true)

	apitest.RequireProblem(t, client, addPerk(t, server), nil)

	assert.False(t, listPerks(t, client)[0].Claimed)
}

func TestExpiredPerkCannotBeClaimed(t *testing.T) {
	server := startServer(t)
	client, route := signIn(t, server, customerPhone), addPerk(t, server)

	server.StandIns.Clock.Advance(time.Hour)

	assert.Equal(t, "perkExpired", apitest.RequireProblem(t, client, route, nil).Code)
}
