package console_test

import (
	"encoding/json"
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/console"
)

func readFiles(t *testing.T, pattern string) map[string][]byte {
	paths, err := filepath.Glob(pattern)
	require.NoError(t, err)
	contents := map[string][]byte{}
	for _, path := range paths {
		contents[path], err = os.ReadFile(path)
		require.NoError(t, err)
	}
	return contents
}

func readMessageIDs(t *testing.T, language string) []string {
	var ids []string
	for path, content := range readFiles(t, "messages/*."+language+".json") {
		var messages map[string]any
		require.NoError(t, json.Unmarshal(content, &messages), path)
		ids = slices.AppendSeq(ids, maps.Keys(messages))
	}
	slices.Sort(ids)
	return ids
}

func TestBothLanguagesHaveTheSameMessages(t *testing.T) {
	assert.ElementsMatch(t, readMessageIDs(t, "en"), readMessageIDs(t, "ja"))
}

func TestNoMessageIsDefinedTwice(t *testing.T) {
	ids := readMessageIDs(t, "en")
	assert.Equal(t, slices.Compact(slices.Clone(ids)), ids)
}

func TestTemplatesNameOnlyExistingMessages(t *testing.T) {
	ids := readMessageIDs(t, "en")
	reference := regexp.MustCompile(`(?:[{( ]t|field \S+ "[^"]+") "([^"]+)"`)
	for path, content := range readFiles(t, "templates/*/*.html") {
		for _, match := range reference.FindAllSubmatch(content, -1) {
			assert.True(t, slices.Contains(ids, string(match[1])), "%s names message %s", path, match[1])
		}
	}
}

func TestEveryTemplateParses(t *testing.T) {
	assert.NoError(t, console.ParseAllTemplates())
}
