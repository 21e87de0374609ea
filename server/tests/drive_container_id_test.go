package tests

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dialpost.example/server/dev/apitest"
)

// createContainers returns the IDs of the user's drive, of a group and of a folder, by kind.
func (u driveUser) createContainers() map[string]uuid.UUID {
	return map[string]uuid.UUID{"drive": u.User.ID, "group": u.createGroup().ID, "folder": u.createFolder("Work").ID}
}

func TestNewFolderCannotTakeTheIDOfAnotherUsersContainer(t *testing.T) {
	owner := startDrive(t)
	outsider := owner.signInOther()

	for kind, id := range owner.createContainers() {
		t.Run(kind, func(t *testing.T) {
			problem := apitest.RequireProblem(t, outsider.Client, "POST /drive/folders", object{"id": id, "name": "Mine"})

			assert.Equal(t, "notFound", problem.Code)
		})
	}
}

func TestNewGroupCannotTakeTheIDOfAnotherUsersContainer(t *testing.T) {
	owner := startDrive(t)
	outsider := owner.signInOther()

	for kind, id := range owner.createContainers() {
		t.Run(kind, func(t *testing.T) {
			problem := apitest.RequireProblem(t, outsider.Client, "POST /groups", object{"id": id, "name": "Mine"})

			assert.Equal(t, "notFound", problem.Code)
		})
	}
}
