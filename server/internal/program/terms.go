package program

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/localized"
	"sanpoint.app/server/internal/postgres"
	"sanpoint.app/server/internal/postgres/db"
	"sanpoint.app/server/internal/problem"
)

const maxTermsLength = 20_000

// Unchanged is the field code of terms that equal the current version.
const Unchanged problem.FieldCode = "unchanged"

// ListTerms returns every published version, newest first.
func (s *Settings) ListTerms(ctx context.Context, municipality string) ([]db.Term, error) {
	return s.database.ListTerms(ctx, municipality)
}

// PublishTerms adds the version after baseVersion, which must still be the newest (0 when there is none).
func (s *Settings) PublishTerms(ctx context.Context, actor audit.Actor, municipality string, baseVersion int, body localized.Text) error {
	var invalid problem.FieldErrors
	localized.Require(&invalid, "body", body, maxTermsLength)
	if err := invalid.Err(); err != nil {
		return err
	}
	version := baseVersion + 1
	entry := audit.Entry{Action: "terms.publish", Municipality: municipality, TargetID: municipality, Detail: fmt.Sprint("v", version)}
	return s.change(ctx, actor, entry, func(tx postgres.Tx) error {
		published, err := tx.ListTerms(ctx, municipality)
		if err != nil {
			return err
		}
		if len(published) != baseVersion {
			return problem.InvalidField("body", problem.Outdated, "baseVersion is %d but the newest version is %d", baseVersion, len(published))
		}
		if len(published) > 0 && published[0].Body == body {
			return problem.InvalidField("body", Unchanged, "body equals version %d", baseVersion)
		}
		return tx.CreateTerms(ctx, db.CreateTermsParams{Municipality: municipality, Version: version, Body: body, Now: s.clock.Now()})
	})
}
