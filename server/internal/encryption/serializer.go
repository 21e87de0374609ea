package encryption

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"

	"gorm.io/gorm/schema"
)

// RegisterSerializer makes the tag `gorm:"serializer:encrypted"` use keyring, for the whole process.
// Strings and byte slices are encrypted as they are, and other types as JSON.
//
// GORM skips serializers in Update(column, value), in updates from a map and in Pluck. Write with
// Create or Select(columns).Updates(struct), and read into a struct whose field has the tag.
func RegisterSerializer(keyring *Keyring) {
	schema.RegisterSerializer("encrypted", serializer{keyring: keyring})
}

type serializer struct {
	keyring *Keyring
}

func (s serializer) Value(_ context.Context, _ *schema.Field, _ reflect.Value, fieldValue any) (any, error) {
	switch value := fieldValue.(type) {
	case string:
		return s.keyring.Encrypt([]byte(value)), nil
	case []byte:
		return s.keyring.Encrypt(value), nil
	default:
		plaintext, err := json.Marshal(value)
		return s.keyring.Encrypt(plaintext), err
	}
}

func (s serializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, columnValue any) error {
	target := field.ReflectValueOf(ctx, row)
	target.SetZero()
	ciphertext, isPresent := columnValue.([]byte)
	if !isPresent {
		return nil
	}
	plaintext, err := s.keyring.Decrypt(ciphertext)
	if err != nil {
		return fmt.Errorf("column %s: %w", field.DBName, err)
	}
	switch pointer := target.Addr().Interface().(type) {
	case *string:
		*pointer = string(plaintext)
	case *[]byte:
		*pointer = plaintext
	default:
		return json.Unmarshal(plaintext, pointer)
	}
	return nil
}
