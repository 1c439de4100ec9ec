package notice

import (
	"regexp"
	"strings"
)

// Segment is a run of a notice's body. URL is empty unless the run is a link.
type Segment struct {
	Text string
	URL  string
}

// A link is ASCII, so it ends where Japanese text resumes without a space.
// Punctuation at its end belongs to the sentence.
var linkPattern = regexp.MustCompile(
	`(?P<web>https?://(?:[\w\-.~:/?#@!$&'*+,;=%]|\([\w\-.%]*\))*(?:[\w\-~/#=%]|\([\w\-.%]*\)))` +
		`|(?P<email>[\w.+\-]+@[\w\-]+(?:\.[\w\-]+)*\.[A-Za-z]{2,})` +
		`|(?P<phone>\b0(?:\d{1,2}-\d{3,4}-\d{4}|\d{3,4}-\d{1,3}-\d{3,4})\b)`)

// linkSchemes is indexed by the group numbers of linkPattern.
var linkSchemes = map[int]string{1: "", 2: "mailto:", 3: "tel:"}

// SplitBody finds the web addresses, email addresses and phone numbers in body.
// The segments' texts add up to body.
func SplitBody(body string) []Segment {
	var segments []Segment
	offset := 0
	for _, match := range linkPattern.FindAllStringSubmatchIndex(body, -1) {
		start, end := match[0], match[1]
		if start > offset {
			segments = append(segments, Segment{Text: body[offset:start]})
		}
		for group, scheme := range linkSchemes {
			if match[2*group] >= 0 {
				segments = append(segments, Segment{Text: body[start:end], URL: scheme + body[start:end]})
			}
		}
		offset = end
	}
	if offset < len(body) {
		segments = append(segments, Segment{Text: body[offset:]})
	}
	return segments
}

const excerptLength = 100

// FormatExcerpt returns the start of body on one line, for a list row or a notification.
func FormatExcerpt(body string) string {
	line := []rune(strings.Join(strings.Fields(body), " "))
	if len(line) <= excerptLength {
		return string(line)
	}
	return string(line[:excerptLength]) + "…"
}
