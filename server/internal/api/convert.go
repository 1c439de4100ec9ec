package api

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// mapSlice converts each item. The result is never nil, so it encodes as a JSON array.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// valueOrZero dereferences an optional field.
func valueOrZero[T any](pointer *T) T {
	if pointer == nil {
		return *new(T)
	}
	return *pointer
}

func toDate(date time.Time) types.Date {
	return types.Date{Time: date}
}

func toOptionalDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}
