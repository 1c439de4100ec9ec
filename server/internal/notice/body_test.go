package notice_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sanpoint.app/server/internal/notice"
)

func TestSplitBodyFindsLinks(t *testing.T) {
	for body, expectedURLs := range map[string][]string{
		"See https://aoba.example/walk.":             {"https://aoba.example/walk"},
		"詳しくはhttps://aoba.example/a?b=1&c=2をご覧ください。": {"https://aoba.example/a?b=1&c=2"},
		"(https://aoba.example/map)":                 {"https://aoba.example/map"},
		"（https://aoba.example/Park_(north)）":        {"https://aoba.example/Park_(north)"},
		"電話000-555-0110、メールhealth@aoba.example。":     {"tel:000-555-0110", "mailto:health@aoba.example"},
		"https://aoba.example/000-555-0110":          {"https://aoba.example/000-555-0110"},
		"〒060-0001 on 2027-01-15 or 01-02-2027":      nil,
		"javascript:alert(1) sanpoint://x https://":  nil,
	} {
		var urls []string
		for _, segment := range notice.SplitBody(body) {
			if segment.URL != "" {
				urls = append(urls, segment.URL)
			}
		}
		assert.Equal(t, expectedURLs, urls, body)
	}
}

func FuzzSplitBodyKeepsEveryCharacter(f *testing.F) {
	f.Add("案内 https://aoba.example/a. 000-555-0110\nhealth@aoba.example")
	f.Fuzz(func(t *testing.T, body string) {
		var joined strings.Builder
		for _, segment := range notice.SplitBody(body) {
			joined.WriteString(segment.Text)
		}
		assert.Equal(t, body, joined.String())
	})
}

func TestExcerptIsOneLine(t *testing.T) {
	assert.Equal(t, "First Second", notice.FormatExcerpt("First\n\nSecond"))
}

func TestLongExcerptIsCutBetweenCharacters(t *testing.T) {
	assert.Equal(t, strings.Repeat("歩", 100)+"…", notice.FormatExcerpt(strings.Repeat("歩", 101)))
}
