package search

import (
	"database/sql/driver"
	"encoding/binary"
	"fmt"

	"github.com/dchest/siphash"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Tokens is the value of a bigint[] column. It can be written and compared in SQL, and is never read back.
type Tokens []int64

// Value passes the tokens as one array parameter, which GORM would otherwise expand to a list.
func (t Tokens) Value() (driver.Value, error) {
	if t == nil {
		return []int64{}, nil
	}
	return []int64(t), nil
}

// GormDataType names the column type.
func (Tokens) GormDataType() string {
	return "bigint[]"
}

// Hash returns the SipHash-2-4 of value under the first 16 bytes of key.
func Hash(key, value []byte) int64 {
	//nolint:gosec // All 64 bits are kept; PostgreSQL has no unsigned type.
	return int64(siphash.Hash(binary.LittleEndian.Uint64(key), binary.LittleEndian.Uint64(key[8:]), value))
}

func hashToken(key []byte, token string) int64 {
	var buffer [maxWordLength]byte
	return Hash(key, buffer[:copy(buffer[:], token)])
}

// LoadKey returns the key of the user's tokens.
func LoadKey(db *gorm.DB, userID uuid.UUID) ([]byte, error) {
	var row struct {
		SearchKey []byte `gorm:"serializer:encrypted"`
	}
	if err := db.Table("users").Select("search_key").Where("id = ?", userID).Take(&row).Error; err != nil {
		return nil, fmt.Errorf("load search key of user %s: %w", userID, err)
	}
	return row.SearchKey, nil
}
