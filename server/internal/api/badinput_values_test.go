package api_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"
)

var badStrings = []string{
	" ", "true", "a\x00b", "\u202e\ufeff", "🚶‍♀️", "１２３", "'\"%_\\", strings.Repeat("あ", 2000),
	"-1", "0", "1.5", "2147483648", "9223372036854775808", "1e400",
	"00000000-0000-0000-0000-000000000000", "urn:uuid:ffffffff-ffff-ffff-ffff-ffffffffffff",
	"0000-01-01", "0001-01-01", "1900-01-01", "9999-12-31", "2027-02-30", "10000-01-01", "infinity",
	"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59",
	"2027-01-15T10:10:00.999999999999+09:00", "2027-01-16T01:10:00+24:00", "2027-01-15T10:10:00",
}

// badLiterals are JSON texts, because Go cannot encode several of them from a value.
var badLiterals = []string{
	`null`, `true`, `""`, `[]`, `[[]]`, `[null]`, `{}`, `{"a":{}}`, `"\ud800"`, "\"\xff\"",
	`0`, `-0`, `-1`, `1.5`, `1.0`, `1e2`, `91`, `5e-324`, `2147483647`, `2147483648`, `-2147483649`,
	`9223372036854775807`, `9223372036854775808`, `-9223372036854775808`, `1e308`, `1e400`,
}

var malformedBodies = []string{``, `{`, `{"a":}`, `{}{}`, "\x00", "\xef\xbb\xbf{}", `a=1&b=2`, strings.Repeat("[", 12_000)}

// A mutation returns a copy of a JSON value that differs from it at one node.
type mutation func(value any) any

// listMutations returns the mutations of every node of example, by description.
func listMutations(path string, example any) map[string]mutation {
	mutations := map[string]mutation{}
	for _, text := range badStrings {
		mutations[fmt.Sprintf("%s = %.50q", path, text)] = func(any) any { return text }
	}
	for _, literal := range badLiterals {
		mutations[path+" = literal "+literal] = func(any) any { return json.RawMessage(literal) }
	}

	switch typed := example.(type) {
	case jsonObject:
		for name, property := range typed {
			mutations[path+" without "+name] = func(value any) any { return withoutProperty(value.(jsonObject), name) }
			mutations[path+" with upper-case "+name] = func(value any) any { return withProperty(value.(jsonObject), strings.ToUpper(name), -1) }
			for description, mutate := range listMutations(path+"."+name, property) {
				mutations[description] = func(value any) any { return withProperty(value.(jsonObject), name, mutate(value.(jsonObject)[name])) }
			}
		}
	case []any:
		for _, count := range []int{2, 20_000} {
			mutations[fmt.Sprintf("%s repeated %d times", path, count)] = func(value any) any { return slices.Repeat(value.([]any), count) }
		}
		for index, item := range typed {
			for description, mutate := range listMutations(fmt.Sprintf("%s[%d]", path, index), item) {
				mutations[description] = func(value any) any {
					items := slices.Clone(value.([]any))
					items[index] = mutate(items[index])
					return items
				}
			}
		}
	}
	return mutations
}

func withProperty(object jsonObject, name string, value any) jsonObject {
	changed := maps.Clone(object)
	changed[name] = value
	return changed
}

func withoutProperty(object jsonObject, name string) jsonObject {
	changed := maps.Clone(object)
	delete(changed, name)
	return changed
}
