// Package migrations embeds the schema migrations. They only go forward: a
// release is rolled back by restoring a backup.
package migrations

import "embed"

// Files holds the golang-migrate source files.
//
//go:embed *.sql
var Files embed.FS
