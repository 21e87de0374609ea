package tests

import (
	"crypto/sha256"
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

const backupPhoto = "the bytes of a photo"

var (
	backupPhotoHash = fmt.Sprintf("%x", sha256.Sum256([]byte(backupPhoto)))

	noHashes      = []string{}
	photoHashes   = []string{backupPhotoHash}
	photoUnknown  = generated.BackupHashCheck{StoredHashes: noHashes, DeletedHashes: noHashes, ExcludedHashes: noHashes}
	photoStored   = generated.BackupHashCheck{StoredHashes: photoHashes, DeletedHashes: noHashes, ExcludedHashes: noHashes}
	photoDeleted  = generated.BackupHashCheck{StoredHashes: noHashes, DeletedHashes: photoHashes, ExcludedHashes: noHashes}
	photoExcluded = generated.BackupHashCheck{StoredHashes: noHashes, DeletedHashes: noHashes, ExcludedHashes: photoHashes}
)

func (u driveUser) backUpPhoto() generated.DriveFile {
	return u.upload("IMG_1.jpg", backupPhoto, fromSource("backup_photo"))
}

func (u driveUser) checkPhoto() generated.BackupHashCheck {
	return apitest.RequireJSON[generated.BackupHashCheck](u.t, u.Client, "POST /backup/hashes/check", object{"hashes": []string{backupPhotoHash}})
}

func (u driveUser) listDeletedHashes(query string) generated.BackupHashPage {
	return apitest.RequireJSON[generated.BackupHashPage](u.t, u.Client, "GET /backup/hashes/deleted"+query, nil)
}

func (u driveUser) excludeFromBackup(file generated.DriveFile) {
	u.send("PUT /backup/exclusions/"+file.ID.String(), nil)
}

func TestBackupCheckConfirmsVerifiedFile(t *testing.T) {
	user := startDrive(t)
	user.backUpPhoto()

	assert.Equal(t, photoStored, user.checkPhoto())
}

func TestBackupCheckIgnoresCopiesThatAreNotSafe(t *testing.T) {
	owner := startDrive(t)
	for name, arrange := range map[string]func(driveUser){
		"incomplete upload": func(user driveUser) {
			user.startUpload(describeFile("IMG_1.jpg", backupPhoto, fromSource("backup_photo")), backupPhoto)
		},
		"content that differs from its declared hash": func(user driveUser) {
			fileID := user.startUpload(describeFile("IMG_1.jpg", backupPhoto, fromSource("backup_photo")), "THE BYTES OF A PHOTO")
			require.Equal(t, "400 checksumMismatch", user.getRefusal(formatFileRoute("POST", fileID, "/complete"), nil))
		},
		"temporary file":      func(user driveUser) { user.upload("IMG_1.jpg", backupPhoto, inArea("temporary")) },
		"group file":          func(user driveUser) { user.upload("IMG_1.jpg", backupPhoto, inGroup(user.createGroup())) },
		"another user's file": func(driveUser) { owner.backUpPhoto() },
	} {
		user := owner.signInOther()
		arrange(user)

		assert.Equal(t, photoUnknown, user.checkPhoto(), name)
	}
}

func TestBackupCheckReportsPhotoInTrashedFolderAsDeleted(t *testing.T) {
	user := startDrive(t)
	photo := user.backUpPhoto()

	user.send(formatFileRoute("DELETE", *photo.ParentID, ""), nil)

	assert.Equal(t, photoDeleted, user.checkPhoto())
}

func TestBackupRemembersPhotoAfterTrashExpires(t *testing.T) {
	user := startDrive(t)
	photo := user.backUpPhoto()

	require.NoError(t, user.server.App.DB.Exec("DELETE FROM files WHERE id = ?", photo.ID).Error)

	assert.Equal(t, photoDeleted, user.checkPhoto())
}

func TestBackupRemembersManualUploadThatPhoneReliedOn(t *testing.T) {
	user := startDrive(t)
	photo := user.upload("Holiday.jpg", backupPhoto)
	require.Equal(t, photoStored, user.checkPhoto())

	user.send(formatFileRoute("DELETE", photo.ID, ""), nil)

	assert.Equal(t, []string{backupPhotoHash}, user.listDeletedHashes("").Items)
}

func TestDeletedPhotoCanBeBackedUpAgain(t *testing.T) {
	user := startDrive(t)
	user.send(formatFileRoute("DELETE", user.backUpPhoto().ID, ""), nil)

	user.backUpPhoto()

	assert.Equal(t, photoStored, user.checkPhoto())
}

func TestDeletedHashesArePaged(t *testing.T) {
	user := startDrive(t)
	require.NoError(t, user.server.App.DB.Exec(
		"INSERT INTO backup_hashes SELECT ?::uuid, sha256(int4send(number)) FROM generate_series(1, 1500) AS number", user.User.ID).Error)

	firstPage := user.listDeletedHashes("")
	lastPage := user.listDeletedHashes("?cursor=" + *firstPage.NextCursor)

	assert.Len(t, slices.Compact(slices.Concat(firstPage.Items, lastPage.Items)), 1500)
	assert.Nil(t, lastPage.NextCursor)
}

func TestExcludedPhotoIsRecognisedAfterItsFileIsDeleted(t *testing.T) {
	user := startDrive(t)
	photo := user.backUpPhoto()

	user.excludeFromBackup(photo)
	user.send(formatFileRoute("DELETE", photo.ID, ""), nil)

	assert.Equal(t, photoExcluded, user.checkPhoto())
}

func TestExcludedPhotoLeavesNoHashEvenAfterAnotherCheck(t *testing.T) {
	user := startDrive(t)
	user.excludeFromBackup(user.backUpPhoto())

	user.checkPhoto()

	var rows []string
	require.NoError(t, user.server.App.DB.Raw(
		"SELECT backup_hashes::text FROM backup_hashes UNION ALL SELECT backup_exclusions::text FROM backup_exclusions").Scan(&rows).Error)
	require.Len(t, rows, 1)
	assert.NotContains(t, rows[0], backupPhotoHash)
}

func TestExclusionKeepsNothingOfFileThatNoBackupReliedOn(t *testing.T) {
	user := startDrive(t)
	file := user.upload("Holiday.jpg", backupPhoto)

	user.excludeFromBackup(file)
	user.send(formatFileRoute("DELETE", file.ID, ""), nil)

	assert.Equal(t, photoUnknown, user.checkPhoto())
}
