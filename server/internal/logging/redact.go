package logging

import (
	"errors"
	"log/slog"
	"net"
	"regexp"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

const redacted = "[redacted]"

// valuePattern matches an email address, which mail servers quote, and the
// end of a pgx message about a query argument, which quotes the argument.
var valuePattern = regexp.MustCompile(`[^\s<>]+@[^\s<>]+|(?s:unable to encode .*)`)

func redactAttribute(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Value.Kind() != slog.KindAny {
		return attribute
	}
	if err, ok := attribute.Value.Any().(error); ok {
		return slog.String(attribute.Key, redactError(err))
	}
	return attribute
}

// redactError returns the text of err without the values that libraries put in it.
func redactError(err error) string {
	text := err.Error()
	// The messages of data exceptions quote the value. Other classes put values
	// in the Detail field, which is not part of the text.
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgerrcode.IsDataException(pgError.Code) {
		text = strings.ReplaceAll(text, pgError.Message, redacted)
	}
	// The peer of an established connection may be a resident's phone.
	if netError, ok := errors.AsType[*net.OpError](err); ok && netError.Op != "dial" && netError.Addr != nil {
		text = strings.ReplaceAll(text, netError.Addr.String(), redacted)
	}
	return valuePattern.ReplaceAllLiteralString(text, redacted)
}
