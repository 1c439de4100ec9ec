package console

import (
	"html/template"
	"time"

	"golang.org/x/text/number"

	"sanpoint.app/server/internal/localized"
)

type timeLayouts struct{ month, date, dateTime string }

var timeLayoutsByLanguage = map[string]timeLayouts{
	"en": {month: "January 2006", date: "2 Jan 2006", dateTime: "2 Jan 2006, 15:04"},
	"ja": {month: "2006年1月", date: "2006年1月2日", dateTime: "2006年1月2日 15:04"},
}

func (l *locale) formatNumber(value any) string {
	return l.printer.Sprint(number.Decimal(value))
}

// newFormatFuncs returns the template functions that turn a value into text.
// date and month take a calendar date; day, time and dateTime take an instant.
func newFormatFuncs(l *locale) template.FuncMap {
	layouts := timeLayoutsByLanguage[l.language]
	return template.FuncMap{
		"t":                 l.translate,
		"language":          func() string { return l.language },
		"localize":          func(text localized.Text) string { return text.In(l.language) },
		"number":            l.formatNumber,
		"month":             func(date time.Time) string { return date.Format(layouts.month) },
		"date":              func(date time.Time) string { return date.Format(layouts.date) },
		"day":               func(instant time.Time) string { return instant.In(l.location).Format(layouts.date) },
		"time":              func(instant time.Time) string { return instant.In(l.location).Format("15:04") },
		"dateTime":          func(instant time.Time) string { return instant.In(l.location).Format(layouts.dateTime) },
		"participantNumber": formatParticipantNumber,
	}
}

func formatParticipantNumber(digits string) string {
	if digits == "" {
		return ""
	}
	return digits[:len(digits)/2] + "-" + digits[len(digits)/2:]
}
