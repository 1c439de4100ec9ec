package checkup_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/japanese"

	"sanpoint.app/server/internal/checkup"
	"sanpoint.app/server/internal/csvimport"
	"sanpoint.app/server/internal/ledger"
	"sanpoint.app/server/internal/problem"
	"sanpoint.app/server/internal/profile"
)

const (
	header    = "participant_number,kind,date\n"
	cleanFile = header + "12345674,checkup,2027-01-05\n12345674,body_comp,2027-01-06"
)

func newImportScenario(t *testing.T) *scenario {
	t.Helper()
	s := newScenario(t)
	s.resident.ParticipantNumber = "12345674"
	s.Exec("UPDATE profiles SET participant_number = $1", s.resident.ParticipantNumber)
	return s
}

func (s *scenario) importText(content string) error {
	_, err := s.Checkup.Import(s.t.Context(), s.operator, "A", checkup.File{Content: strings.NewReader(content)})
	return err
}

func (s *scenario) previewAsCSV(file checkup.File) string {
	s.t.Helper()
	candidates, err := s.Checkup.PreviewImport(s.t.Context(), s.operator, "A", file)
	require.NoError(s.t, err)
	return checkup.FormatCSV(candidates)
}

func TestImportCreatesPendingCheckups(t *testing.T) {
	s := newImportScenario(t)
	require.NoError(t, s.importText(cleanFile))
	assert.Equal(t, 60, s.QueryInt("SELECT sum(amount) FROM point_entries WHERE status = 'pending'"))
}

func TestPreviewStoresNothing(t *testing.T) {
	s := newImportScenario(t)
	s.previewAsCSV(checkup.File{Content: strings.NewReader(cleanFile)})
	assert.Empty(t, s.listPending())
}

func TestSpreadsheetFilesReadLikeTheCleanFile(t *testing.T) {
	s := newImportScenario(t)
	for name, content := range map[string]string{
		"BOM and CRLF":          "\ufeffParticipant Number,Kind,Date\r\n12345674,Checkup,2027/1/5\r\n12345674,Body composition,2027/1/6\r\n",
		"title and blank rows":  "January checkups;;\n;;\ndate;kind;participant_number\n2027-01-05;checkup;1234-5674\n;;\n2027-01-06;body_comp; 1234 5674 \n",
		"Japanese full-width":   "参加者番号\t氏名\t種別\t受診日\n１２３４５６７４\t山田\t特定健診\t２０２７年１月５日\n12345674\t山田\t体組成測定\t20270106\n",
		"Japanese era dates":    header + "12345674,checkup,R9.1.5\n12345674,body_comp,令和9年1月6日\n",
		"thousands separators":  header + "\"12,345,674\",checkup,2027-01-05\n12345674,body_comp,2027-01-06\n",
		"dates with a midnight": header + "12345674,checkup,2027/1/5 0:00\n12345674,body_comp,2027-01-06 00:00:00\n",
	} {
		assert.Equal(t, cleanFile, s.previewAsCSV(checkup.File{Content: strings.NewReader(content)}), name)
	}
}

func TestShiftJISFileReadsLikeTheCleanFile(t *testing.T) {
	s := newImportScenario(t)
	content, err := japanese.ShiftJIS.NewEncoder().String("会員番号,区分,実施日\r\n12345674,健診,2027/1/5\r\n12345674,体組成,2027/1/6\r\n")
	require.NoError(t, err)
	assert.Equal(t, cleanFile, s.previewAsCSV(checkup.File{Content: strings.NewReader(content), Encoding: csvimport.ShiftJIS}))
}

func TestDefaultKindAppliesToAFileWithoutKinds(t *testing.T) {
	s := newImportScenario(t)
	file := checkup.File{Content: strings.NewReader("participant_number,date\n12345674,2027-01-05"), DefaultKind: ledger.KindBodyComposition}
	assert.Equal(t, header+"12345674,body_comp,2027-01-05", s.previewAsCSV(file))
}

func TestInvalidRowIsNamedAndNothingIsImported(t *testing.T) {
	s := newImportScenario(t)
	for row, expected := range map[string]csvimport.Error{
		"12345675,checkup,2027-01-07": {Column: "participant_number", Cause: csvimport.Cause(profile.MalformedNumber)},
		"00000000,checkup,2027-01-07": {Column: "participant_number", Cause: csvimport.Cause(profile.UnknownParticipant)},
		"1.23E+07,checkup,2027-01-07": {Column: "participant_number", Cause: csvimport.ConvertedNumber},
		"12345674,dental,2027-01-07":  {Column: "kind", Cause: checkup.UnknownKind},
		"12345674,checkup,01/07/2027": {Column: "date", Cause: csvimport.InvalidDate},
		"12345674,checkup,2027-01-16": {Column: "date", Cause: csvimport.Cause(problem.InFuture)},
		"1234-5674,健診,2027/1/5":       {Cause: checkup.RepeatedRow},
	} {
		expected.Row = 4
		assert.Equal(t, csvimport.Errors{expected}, s.importText(cleanFile+"\n"+row), row)
	}
	assert.Empty(t, s.listPending())
}

func TestSecondImportOfAFileIsRefused(t *testing.T) {
	s := newImportScenario(t)
	require.NoError(t, s.importText(cleanFile))

	assert.ErrorContains(t, s.importText(cleanFile), string(checkup.Duplicate))
	assert.Len(t, s.listPending(), 2)
}

func TestFileOverTheRowLimitIsRefused(t *testing.T) {
	s := newImportScenario(t)
	content := header + strings.Repeat("12345674,checkup,2027-01-05\n", checkup.MaxBatchSize+1)
	assert.Equal(t, csvimport.Errors{{Cause: checkup.TooManyCheckups}}, s.importText(content))
}
