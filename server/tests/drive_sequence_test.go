package tests

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"math/rand/v2"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/internal/httpapi/generated"
)

// randomClient makes random calls on the files and folders that it has created. The server may
// refuse a call, but must not fail.
type randomClient struct {
	driveUser
	random  *rand.Rand
	groupID *uuid.UUID
	// folderIDs starts with nil, the root.
	folderIDs []*uuid.UUID
	fileIDs   []uuid.UUID
}

func newRandomClient(user driveUser, seed uint64, groupID *uuid.UUID) *randomClient {
	return &randomClient{
		driveUser: user, random: rand.New(rand.NewPCG(seed, 0)), groupID: groupID,
		folderIDs: []*uuid.UUID{nil}, fileIDs: []uuid.UUID{uuid.New()},
	}
}

func (c *randomClient) runSteps(stepCount int) {
	for range stepCount {
		if err := c.runStep(); err != nil {
			problem, ok := errors.AsType[*apiclient.Problem](err)
			assert.True(c.t, ok && problem.Status < http.StatusInternalServerError, err)
		}
	}
}

func (c *randomClient) runStep() (err error) {
	folderID := c.folderIDs[c.random.IntN(len(c.folderIDs))]
	// Recent files are the likeliest to be in a state that accepts the call.
	fileID := c.fileIDs[max(0, len(c.fileIDs)-1-c.random.IntN(8))]
	name := []string{"a", "A", "b.txt"}[c.random.IntN(3)]
	content := strings.Repeat("x", c.random.IntN(30))
	upload := describeFile(name, content)
	upload.ID, upload.ParentID, upload.GroupID = new(uuid.New()), folderID, c.groupID
	call := func(route string, body any) { _, err = apiclient.Call[any](c.t.Context(), c.Client, route, body) }
	selection := object{"ids": []uuid.UUID{fileID}}

	switch c.random.IntN(14) {
	case 0, 1:
		_, err = c.UploadFile(c.t.Context(), upload, []byte(content))
	case 2:
		_, err = c.UploadFile(c.t.Context(), upload, []byte(strings.ToUpper(content)))
		return err
	case 3:
		call("POST /files", upload)
		return err
	case 4, 5:
		if call("POST /drive/folders", generated.NewDriveFolder{ID: upload.ID, Name: name, ParentID: folderID, GroupID: c.groupID}); err == nil {
			c.folderIDs = append(c.folderIDs, upload.ID)
		}
	case 6:
		call(formatFileRoute("POST", fileID, "/copy"), generated.FileCopy{ID: upload.ID, ParentID: folderID, GroupID: c.groupID})
	case 7, 8:
		call("POST /drive/move", generated.FileMove{Ids: []uuid.UUID{fileID}, ParentID: folderID})
		return err
	default:
		call("POST /drive/"+[]string{"delete", "delete", "restore", "restore", "purge"}[c.random.IntN(5)], selection)
		return err
	}
	if err == nil {
		c.fileIDs = append(c.fileIDs, *upload.ID)
	}
	return err
}

// verifyTree checks each visible file's content against its hash, and returns the files' total size.
func (u driveUser) verifyTree(path string) (sizeBytes int64) {
	for _, file := range u.listFiles(path + "&limit=200") {
		if file.IsFolder {
			sizeBytes += u.verifyTree("/files?parentId=" + file.ID.String())
			continue
		}
		digest := sha256.Sum256([]byte(u.download(file.ID)))
		assert.Equal(u.t, *file.Sha256, hex.EncodeToString(digest[:]))
		sizeBytes += file.SizeBytes
	}
	return sizeBytes
}

func (u driveUser) requireOnlyVisibleFilesAreStored(rootPath string, uploaders ...driveUser) {
	require.NoError(u.t, u.server.App.CheckStorageConsistency(u.t.Context()))
	u.deleteExpiredAfter(30 * 24 * time.Hour)
	u.collectBlobs()

	var usedBytes int64
	for _, uploader := range uploaders {
		usedBytes += uploader.getUsage().UsedBytes
	}
	var blobCount int
	require.NoError(u.t, u.server.App.DB.Raw("SELECT count(DISTINCT blob_id) FROM files WHERE size_bytes > 0").Scan(&blobCount).Error)
	require.Positive(u.t, usedBytes)
	assert.Equal(u.t, u.verifyTree(rootPath), usedBytes)
	assert.Equal(u.t, blobCount, u.countObjects())
}

func TestUsageRowsAndObjectsAgreeAfterARandomSequence(t *testing.T) {
	user := startDrive(t)

	newRandomClient(user, 1, nil).runSteps(400)

	user.requireOnlyVisibleFilesAreStored("/files?area=drive", user)
}

func TestUsageRowsAndObjectsAgreeAfterConcurrentSequencesInAGroup(t *testing.T) {
	owner := startDrive(t)
	members := []driveUser{owner, owner.signInOther(), owner.signInOther()}
	group := owner.createGroup(members...)

	var clients sync.WaitGroup
	for index, member := range members {
		clients.Go(func() { newRandomClient(member, uint64(index), &group.ID).runSteps(120) })
	}
	clients.Wait()

	owner.requireOnlyVisibleFilesAreStored("/files?groupId="+group.ID.String(), members...)
}
