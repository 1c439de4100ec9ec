package console

import (
	"embed"
	"fmt"
	"io/fs"
	"math"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"sanpoint.app/server/internal/problem"
)

//go:embed messages
var messageFiles embed.FS

// languages starts with the default.
var languages = []language.Tag{language.Japanese, language.English}

var languageMatcher = language.NewMatcher(languages)

type catalog struct {
	bundle *i18n.Bundle
	// messageIDs is sorted.
	messageIDs []string
}

var loadCatalog = sync.OnceValues(func() (catalog, error) {
	bundle := i18n.NewBundle(languages[0])
	var ids []string
	for _, path := range listFiles(messageFiles, "messages/*.json") {
		file, err := bundle.LoadMessageFileFS(messageFiles, path)
		if err != nil {
			return catalog{}, fmt.Errorf("load %s: %w", path, err)
		}
		for _, entry := range file.Messages {
			ids = append(ids, entry.ID)
		}
	}
	slices.Sort(ids)
	return catalog{bundle: bundle, messageIDs: slices.Compact(ids)}, nil
})

// locale translates and formats for one language.
type locale struct {
	language   string
	localizer  *i18n.Localizer
	messageIDs []string
	printer    *message.Printer
	location   *time.Location
}

func newLocales(location *time.Location) (map[string]*locale, error) {
	messages, err := loadCatalog()
	if err != nil {
		return nil, err
	}
	locales := map[string]*locale{}
	for _, tag := range languages {
		locales[tag.String()] = &locale{
			language: tag.String(), localizer: i18n.NewLocalizer(messages.bundle, tag.String()),
			messageIDs: messages.messageIDs, printer: message.NewPrinter(tag), location: location,
		}
	}
	return locales, nil
}

// matchLanguage returns the supported language for the first preference that has one.
func matchLanguage(preferences ...string) string {
	_, index := language.MatchStrings(languageMatcher, preferences...)
	return languages[index].String()
}

// translate returns message id. arguments alternate names and values; the one
// named Count selects the plural form and gets thousands separators.
func (l *locale) translate(id string, arguments ...any) (string, error) {
	data := map[string]any{}
	for index := 0; index+1 < len(arguments); index += 2 {
		data[fmt.Sprint(arguments[index])] = arguments[index+1]
	}
	config := &i18n.LocalizeConfig{MessageID: id, TemplateData: data}
	if count, exists := data["Count"]; exists {
		config.PluralCount, data["Count"] = count, l.formatNumber(count)
	}
	text, err := l.localizer.Localize(config)
	// A message without plural forms is returned together with an error.
	if text == "" {
		return "", fmt.Errorf("translate %q: %w", id, err)
	}
	return text, nil
}

// translateFirst returns the first of ids that exists, or "".
func (l *locale) translateFirst(ids []string, arguments ...any) string {
	for _, id := range ids {
		if text, err := l.translate(id, arguments...); err == nil {
			return text
		}
	}
	return ""
}

// describeProblem prefers the wording of area to the general one.
func (l *locale) describeProblem(area string, failure *problem.Error) string {
	id := "problem." + string(failure.Code)
	return l.translateFirst([]string{area + "." + id, id, "problem.conflict"}, "Count", int(math.Ceil(failure.RetryAfter.Minutes())))
}

func (l *locale) describeFieldError(area string, invalid problem.FieldError) string {
	return l.translateFirst([]string{
		strings.Join([]string{area, "fieldError", invalid.Field, string(invalid.Code)}, "."),
		"fieldError." + string(invalid.Code),
		"fieldError.invalid",
	})
}

// listFiles returns the embedded files that match a constant pattern.
func listFiles(files embed.FS, pattern string) []string {
	paths, err := fs.Glob(files, pattern)
	if err != nil {
		panic(err)
	}
	return paths
}
