package localservice

import (
	"errors"
	"io/fs"
	"os"
	"os/user"
	"path/filepath"
	"strconv"
	"syscall"
)

// findServiceUser returns the user that owns a program's data: the current one, or "nobody" in
// place of root, as whom Dovecot and PostgreSQL refuse to work.
func findServiceUser() (*user.User, error) {
	if os.Geteuid() == 0 {
		return user.Lookup("nobody")
	}
	return user.Current()
}

func getCredential(owner *user.User) (*syscall.Credential, error) {
	userID, userErr := strconv.ParseUint(owner.Uid, 10, 32)
	groupID, groupErr := strconv.ParseUint(owner.Gid, 10, 32)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID), NoSetGroups: true}, errors.Join(userErr, groupErr)
}

func changeOwner(root string, owner *user.User) error {
	credential, err := getCredential(owner)
	if err != nil {
		return err
	}
	return filepath.WalkDir(root, func(path string, _ fs.DirEntry, err error) error {
		return errors.Join(err, os.Lchown(path, int(credential.Uid), int(credential.Gid)))
	})
}
