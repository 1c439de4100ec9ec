package report

import (
	"context"
	"fmt"

	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/postgres/db"
)

// IssuingKinds are the kinds of entry whose sum is the points issued.
var IssuingKinds = []string{ledger.KindSteps, ledger.KindEvent, ledger.KindCheckup, ledger.KindBodyComposition, ledger.KindCorrection}

// PointFigures is a movement of points. Only a correction can be negative.
type PointFigures struct {
	IssuedByKind            map[string]int64
	Issued, Spent, Refunded int64
	// Voided is the unspent points of deleted accounts.
	Voided int64
	// MovedIn and MovedOut are the unspent points of residents who changed municipality.
	MovedIn, MovedOut int64
}

// GetNet returns what remains. For a fiscal year that is the unspent, or expired, points.
func (f PointFigures) GetNet() int64 {
	return f.Issued - f.Spent + f.Refunded - f.Voided + f.MovedIn - f.MovedOut
}

func (f *PointFigures) add(row db.ListPointLinesRow) {
	switch row.Line {
	case ledger.KindExchange:
		f.Spent -= row.Points
	case "refund":
		f.Refunded += row.Points
	case ledger.KindForfeiture:
		f.Voided -= row.Points
	case "moved_in":
		f.MovedIn += row.Points
	case "moved_out":
		f.MovedOut -= row.Points
	default:
		if f.IssuedByKind == nil {
			f.IssuedByKind = map[string]int64{}
		}
		f.IssuedByKind[row.Line] += row.Points
		f.Issued += row.Points
	}
}

// Points separates the entries made by 31 March, which are final from 1 April,
// from later entries that belong to the same fiscal year.
type Points struct {
	ByYearEnd, AfterYearEnd, Total PointFigures
	HasLateEntries                 bool
}

func (s *Service) getPoints(ctx context.Context, municipality string, period Period) (Points, error) {
	rows, err := s.database.ListPointLines(ctx, db.ListPointLinesParams{
		Municipality: municipality, FirstMonth: period.FirstMonth, LastMonth: period.LastMonth,
	})
	if err != nil {
		return Points{}, fmt.Errorf("list point lines: %w", err)
	}
	var points Points
	for _, row := range rows {
		points.Total.add(row)
		if row.IsLate {
			points.HasLateEntries = true
			points.AfterYearEnd.add(row)
		} else {
			points.ByYearEnd.add(row)
		}
	}
	return points, nil
}
