package httpapi

import (
	"math"
	"time"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/httpapi/generated"
)

// toPageRequest converts the Cursor and Limit parameters. Validation has filled in the default limit.
func toPageRequest(cursor *generated.Cursor, limit *generated.Limit) database.PageRequest {
	return database.PageRequest{Cursor: getValue(cursor), Limit: *limit}
}

// getValue returns the value of an optional field, or its zero value.
func getValue[Value any](pointer *Value) (value Value) {
	if pointer == nil {
		return value
	}
	return *pointer
}

// toOptional returns nil for a zero value, so that an optional field is omitted.
func toOptional[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// convertAll maps items through convert. The result is never nil, so it encodes as a JSON array.
func convertAll[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// toSeconds rounds up, so that a client which waits that long is not early.
func toSeconds(duration time.Duration) int {
	return int(math.Ceil(duration.Seconds()))
}
