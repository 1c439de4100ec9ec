package app_test

import (
	"go/build"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// layers is the table of docs/architecture.md, from the top. Any other package is a utility below them all.
var layers = [][]string{
	{"testkit"},
	{"app"},
	{"api", "console", "jobs", "live"},
	{"services"},
	{"account", "staff", "participant", "report"},
	{"activity", "healthrecord", "walk", "mall", "exchange", "event", "checkup", "notice", "images", "ranking"},
	{"ledger", "profile", "program"},
	{"audit", "idempotency", "ratelimit", "notify"},
}

func findLayerIndex(packageName string) int {
	if index := slices.IndexFunc(layers, func(names []string) bool { return slices.Contains(names, packageName) }); index >= 0 {
		return index
	}
	return len(layers)
}

func TestPackagesImportOnlyLowerLayers(t *testing.T) {
	directories, err := os.ReadDir("..")
	require.NoError(t, err)
	for _, directory := range directories {
		importer, err := build.ImportDir("../"+directory.Name(), 0)
		require.NoError(t, err)
		for _, path := range importer.Imports {
			imported, isInternal := strings.CutPrefix(path, "sanpoint.app/server/internal/")
			if isInternal && findLayerIndex(imported) < len(layers) {
				assert.Less(t, findLayerIndex(importer.Name), findLayerIndex(imported), "%s imports %s", importer.Name, imported)
			}
		}
	}
}
