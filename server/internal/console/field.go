package console

import (
	"cmp"
	"fmt"
	"html/template"
	"net/url"
	"strings"

	"sanpoint.app/server/internal/problem"
)

// selectionRequired is the field code of a bulk action without ticked rows.
const selectionRequired problem.FieldCode = "selection_required"

// formState is a form as templates see it, with its errors translated.
type formState struct {
	Values url.Values
	// Errors maps a field name to its message.
	Errors map[string]string
	// Summary is the message above the page. It is empty unless the form was refused.
	Summary string
}

func (f *form) toState(locale *locale, area string) formState {
	state := formState{Values: f.values, Errors: map[string]string{}}
	if f.refusal == nil {
		return state
	}
	state.Summary = locale.describeProblem(area, f.refusal)
	for _, invalid := range f.refusal.Fields {
		message := locale.describeFieldError(area, invalid)
		// A localized field shows the errors of both of its inputs.
		for _, name := range []string{invalid.Field, strings.TrimSuffix(strings.TrimSuffix(invalid.Field, ".ja"), ".en")} {
			state.Errors[name] = cmp.Or(state.Errors[name], message)
		}
		if invalid.Code == selectionRequired {
			state.Summary = message
		}
	}
	return state
}

// field is the argument of the parts in templates/parts/fields.html.
type field struct {
	Form         formState
	ID           string
	Name         string
	Label        string
	Hint         string
	Value        string
	Error        string
	Type         string
	InputMode    string
	Autocomplete string
	Accept       string
	MaxBytes     int64
	RowCount     int
	IsRequired   bool
	HasFocus     bool
	Options      []option
}

type option struct{ Value, Label string }

// ForLanguage returns the input that holds one language of a localized field.
func (f field) ForLanguage(language string) field {
	f.ID, f.Name = f.ID+"-"+language, f.Name+"."+language
	f.Value = f.Form.Values.Get(f.Name)
	return f
}

// newFieldFuncs returns `field` and the modifiers that follow it in a pipeline:
//
//	{{template "input" field $.Form "email" "staff.email" | type "email" | required}}
func newFieldFuncs(locale *locale) template.FuncMap {
	return template.FuncMap{
		"field": func(form formState, name, labelID string) (field, error) {
			label, err := locale.translate(labelID)
			return field{
				Form: form, ID: "field-" + name, Name: name, Label: label, Type: "text",
				Value: form.Values.Get(name), Error: form.Errors[name],
			}, err
		},
		"hint":         func(text string, f field) field { f.Hint = text; return f },
		"id":           func(id string, f field) field { f.ID = id; return f },
		"type":         func(inputType string, f field) field { f.Type = inputType; return f },
		"inputMode":    func(mode string, f field) field { f.InputMode = mode; return f },
		"autocomplete": func(token string, f field) field { f.Autocomplete = token; return f },
		"accept":       func(types string, f field) field { f.Accept = types; return f },
		"maxBytes":     func(byteCount int64, f field) field { f.MaxBytes = byteCount; return f },
		"rows":         func(rowCount int, f field) field { f.RowCount = rowCount; return f },
		"required":     func(f field) field { f.IsRequired = true; return f },
		"autofocus":    func(f field) field { f.HasFocus = true; return f },
		"options":      func(list []option, f field) field { f.Options = append(f.Options, list...); return f },
		"option": func(value any, label string, f field) field {
			f.Options = append(f.Options, option{Value: fmt.Sprint(value), Label: label})
			return f
		},
	}
}
