package tests

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/dev/standin"
	"dialpost.example/server/internal/httpapi/generated"
)

func (u driveUser) deleteAccount() {
	u.send("POST /me/deletion", object{"phone": u.User.Phone})
}

func TestDeletionNeedsTheAccountsNumber(t *testing.T) {
	problem := apitest.RequireProblem(t, signInNewUser(t, startServer(t)), "POST /me/deletion", object{"phone": customerPhone})

	assert.Equal(t, "phoneMismatch", problem.Code)
}

func TestDeletionEndsTheSessions(t *testing.T) {
	owner := startDrive(t)

	owner.deleteAccount()

	assert.Equal(t, http.StatusUnauthorized, apitest.RequireProblem(t, owner.Client, "GET /me", nil).Status)
}

func TestDeletionRemovesTheStoredObjects(t *testing.T) {
	owner := startDrive(t)
	owner.upload("plan.txt", "plan")
	require.NoError(t, standin.DeliverMail(t.Context(), owner.server.LMTPAddress, []byte("Subject: Trip\r\n\r\nHello"), owner.User.HomeAddress))

	owner.deleteAccount()

	owner.collectBlobs()
	assert.Zero(t, owner.countObjects())
}

func TestOwnersDeletionLeavesAMemberTheGroupAndTheirFiles(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)
	folder := apitest.RequireJSON[generated.DriveFile](t, owner.Client, "POST /drive/folders", object{"id": uuid.New(), "name": "Trip", "groupId": group.ID})
	owner.upload("owner.txt", "owner", inFolder(folder))
	member.upload("member.txt", "member", inFolder(folder))

	owner.deleteAccount()

	assert.Equal(t, []string{"member.txt"}, member.listChildNames(folder))
}
