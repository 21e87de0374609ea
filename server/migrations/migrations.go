// Package migrations holds the schema as numbered SQL files for goose.
package migrations

import "embed"

// Files contains every migration.
//
//go:embed *.sql
var Files embed.FS
