// Package drive keeps users' and groups' files: uploads, folders, the trash and thumbnails.
//
// Every operation takes the ID of the calling user. A file that the user may not read is not found.
package drive

import (
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/blob"
	"dialpost.example/server/internal/event"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/quota"
	"dialpost.example/server/internal/thumbnail"
)

// Area says where a file appears.
type Area string

// The areas. Only AreaDrive has folders, groups, search, links and a trash.
const (
	AreaDrive Area = "drive"
	// AreaVault holds content that the device encrypted.
	AreaVault Area = "vault"
	// AreaTemporary holds input for another call, such as a composer attachment, until it expires.
	AreaTemporary Area = "temporary"
	// AreaInternal holds files that a service keeps for the user, such as invoices. They use no quota.
	AreaInternal Area = "internal"
)

// State is the stage of a file's life.
type State string

// The states. A file becomes active only after its size and SHA-256 are verified.
const (
	StateUploading State = "uploading"
	StateActive    State = "active"
	StateTrashed   State = "trashed"
)

// Source says how a file arrived.
type Source string

// The sources.
const (
	SourceUpload        Source = "upload"
	SourceBackupPhoto   Source = "backup_photo"
	SourceBackupContact Source = "backup_contact"
	SourceMessenger     Source = "messenger"
	SourceAttachment    Source = "attachment"
	SourceRecording     Source = "recording"
)

// Errors of the drive operations.
var (
	ErrDuplicateFile    = apperror.New(apperror.Conflict, "duplicateFile", "the folder holds a file with this sha256")
	ErrUploadMismatch   = apperror.New(apperror.Conflict, "uploadMismatch", "id belongs to a file with other content")
	ErrChecksumMismatch = apperror.New(apperror.Invalid, "checksumMismatch", "the stored parts do not match sha256")
	ErrNotFileOwner     = apperror.New(apperror.Forbidden, "notFileOwner", "only the uploader and the group's owner may change a file")
	ErrSystemFolder     = apperror.New(apperror.Conflict, "systemFolder", "a folder with a role cannot be renamed or moved")
	ErrMoveIntoSelf     = apperror.New(apperror.Invalid, "moveIntoSelf", "parentId is a moved folder or lies inside one")
	ErrFolderTooDeep    = apperror.New(apperror.Invalid, "folderTooDeep", "folders nest at most 64 levels")
	ErrInvalidName      = apperror.New(apperror.Invalid, "invalidName", "name is blank")
	ErrInvalidLocation  = apperror.New(apperror.Invalid, "invalidLocation", "only area drive takes parentId and groupId")

	errFileNotFound   = apperror.NewNotFound("file")
	errFolderNotFound = apperror.NewNotFound("folder")
)

// File is a file or a folder. The migration describes its columns.
type File struct {
	ID                uuid.UUID
	OwnerID           uuid.UUID
	CreatorID         *uuid.UUID
	GroupID           *uuid.UUID
	ParentID          *uuid.UUID
	Area              Area
	State             State
	Source            Source
	Role              *Role
	IsFolder          bool
	Name              string
	FoldedName        string
	SortKey           []byte
	Mime              string
	SizeBytes         int64
	SHA256            []byte
	BlobID            *uuid.UUID
	QuotaKind         *quota.Kind
	EncryptedMetadata *string
	IsUndecodable     bool
	CreatedAt         time.Time
	CapturedAt        time.Time
	DeletedAt         *time.Time
	ExpiresAt         *time.Time

	ChildCount int `gorm:"->"`
	// CanModify and UploaderPhone are computed for the calling user.
	CanModify     bool    `gorm:"->"`
	UploaderPhone *string `gorm:"->"`
}

// HasThumbnail reports whether a thumbnail can be expected.
func (f File) HasThumbnail() bool {
	return f.Area != AreaVault && !f.IsUndecodable && thumbnail.IsSupported(f.Mime)
}

func (f File) getSpaceID() uuid.UUID {
	if f.GroupID != nil {
		return *f.GroupID
	}
	return f.OwnerID
}

func (f File) getContainerID() uuid.UUID {
	if f.ParentID != nil {
		return *f.ParentID
	}
	return f.getSpaceID()
}

// Location names a folder, or else the root of a group, or else the root of the user's drive.
type Location struct {
	ParentID *uuid.UUID
	GroupID  *uuid.UUID
}

// Service holds the drive operations.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Events     *event.Bus
	Blobs      *blob.Store
	Mails      *mail.Service
	Thumbnails *thumbnail.Renderer
}
