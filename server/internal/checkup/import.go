package checkup

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/csvimport"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
)

// The import causes that are not also field codes.
const (
	UnknownKind     csvimport.Cause = "unknown_checkup_kind"
	RepeatedRow     csvimport.Cause = "repeated_checkup"
	TooManyCheckups csvimport.Cause = "too_many_checkups"
)

const (
	numberColumn = "participant_number"
	kindColumn   = "kind"
	dateColumn   = "date"
)

var (
	columnByField = map[string]string{profile.ParticipantNumberField: numberColumn, "takenOn": dateColumn}
	// The keys are in the form that parseKind produces.
	kindByName = map[string]string{
		"checkup": ledger.KindCheckup, "healthcheckup": ledger.KindCheckup,
		"健診": ledger.KindCheckup, "検診": ledger.KindCheckup, "健康診断": ledger.KindCheckup, "健康診査": ledger.KindCheckup, "特定健診": ledger.KindCheckup,
		"bodycomp": ledger.KindBodyComposition, "bodycomposition": ledger.KindBodyComposition,
		"体組成": ledger.KindBodyComposition, "体組成測定": ledger.KindBodyComposition,
	}
	kindSeparatorRemover = strings.NewReplacer(" ", "", "_", "", "-", "")
)

// File is an uploaded CSV file.
type File struct {
	Content  io.Reader
	Encoding csvimport.Encoding
	// DefaultKind applies to rows that name no kind. When it is empty, every row must name one.
	DefaultKind string
}

// Import stores every row of file as a pending checkup, or none, and returns the row count.
func (s *Service) Import(ctx context.Context, actor audit.Actor, municipality string, file File) (int, error) {
	candidates, err := s.PreviewImport(ctx, actor, municipality, file)
	if err != nil {
		return 0, err
	}
	return len(candidates), s.insertAll(ctx, actor, "checkup.import", candidates)
}

// PreviewImport returns what Import would store. Faults in the file are a csvimport.Errors.
func (s *Service) PreviewImport(ctx context.Context, actor audit.Actor, municipality string, file File) ([]Candidate, error) {
	if err := actor.Authorize(municipality); err != nil {
		return nil, err
	}
	rows, err := csvimport.Read(file.Content, file.Encoding, []csvimport.Column{
		{Name: numberColumn, Aliases: []string{"participant", "participant no", "参加者番号", "会員番号"}},
		{Name: kindColumn, Aliases: []string{"type", "種別", "種類", "区分"}, Optional: file.DefaultKind != ""},
		{Name: dateColumn, Aliases: []string{"日付", "受診日", "測定日", "実施日"}},
	})
	if err != nil {
		return nil, err
	}
	if len(rows) > MaxBatchSize {
		return nil, csvimport.Errors{{Cause: TooManyCheckups}}
	}

	var candidates []Candidate
	var faults csvimport.Errors
	isListed := map[string]bool{}
	for _, row := range rows {
		candidate, err := s.readRow(ctx, municipality, row, file.DefaultKind)
		if rowFaults, ok := errors.AsType[csvimport.Errors](err); ok {
			faults = append(faults, rowFaults...)
			continue
		}
		if err != nil {
			return nil, err
		}
		if isListed[candidate.formatRow()] {
			faults.Add(row, "", RepeatedRow)
		}
		isListed[candidate.formatRow()] = true
		candidates = append(candidates, candidate)
	}
	return candidates, faults.Err()
}

func (s *Service) readRow(ctx context.Context, municipality string, row csvimport.Row, defaultKind string) (Candidate, error) {
	var faults csvimport.Errors
	kind, isKnownKind := parseKind(cmp.Or(row.Cells[kindColumn], defaultKind))
	if !isKnownKind {
		faults.Add(row, kindColumn, UnknownKind)
	}
	takenOn, isDate := csvimport.ParseDate(row.Cells[dateColumn])
	if !isDate {
		faults.Add(row, dateColumn, csvimport.InvalidDate)
	}
	if len(faults) > 0 {
		return Candidate{}, faults
	}

	// A spreadsheet's number format may add thousands separators.
	participantNumber := strings.ReplaceAll(row.Cells[numberColumn], ",", "")
	candidate, err := s.validate(ctx, municipality, Input{ParticipantNumber: participantNumber, Kind: kind, TakenOn: takenOn})
	if invalid, ok := errors.AsType[*problem.Error](err); ok {
		field := invalid.Fields[0]
		faults.Add(row, columnByField[field.Field], csvimport.Cause(field.Code))
		return Candidate{}, faults
	}
	return candidate, err
}

func parseKind(cell string) (string, bool) {
	kind, isKnown := kindByName[kindSeparatorRemover.Replace(strings.ToLower(cell))]
	return kind, isKnown
}

// FormatCSV returns a UTF-8 file that imports as candidates.
func FormatCSV(candidates []Candidate) string {
	lines := []string{strings.Join([]string{numberColumn, kindColumn, dateColumn}, ",")}
	for _, candidate := range candidates {
		lines = append(lines, candidate.formatRow())
	}
	return strings.Join(lines, "\n")
}

func (c Candidate) formatRow() string {
	return fmt.Sprintf("%s,%s,%s", c.Resident.ParticipantNumber, c.Kind, c.TakenOn.Format(time.DateOnly))
}
