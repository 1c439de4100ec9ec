package config

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Parse reads the struct T from the process environment. Its error has one
// line per missing or malformed variable, which starts with the variable's name.
func Parse[T any]() (T, error) {
	settings, err := env.ParseAs[T]()
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return settings, err
	}
	var described []error
	for _, cause := range aggregate.Errors {
		described = append(described, describeError(reflect.TypeFor[T](), cause))
	}
	return settings, errors.Join(described...)
}

func describeError(settingsType reflect.Type, err error) error {
	if empty, ok := errors.AsType[env.EmptyVarError](err); ok {
		return fmt.Errorf("%s is required", empty.Key)
	}
	malformed, ok := errors.AsType[env.ParseError](err)
	if !ok {
		return err
	}
	field, _ := settingsType.FieldByName(malformed.Name)
	variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	if malformed.Type == reflect.TypeFor[url.URL]() {
		// The parser's message quotes the URL, which may hold a password.
		return fmt.Errorf("%s is not a valid URL", variable)
	}
	return fmt.Errorf("%s is not valid: %w", variable, malformed.Err)
}
