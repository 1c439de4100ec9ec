package console

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func newTestForm(value string) *form {
	return &form{values: url.Values{"field": {value}}, location: time.FixedZone("", 9*60*60)}
}

func TestFormReadsIntegersAsPeopleTypeThem(t *testing.T) {
	for text, expected := range map[string]int{"50": 50, " ５０　": 50, "1,200": 1200, "１，２００": 1200, "+5": 5, "ー５": -5, "−5": -5} {
		input := newTestForm(text)
		assert.Equal(t, expected, input.getInt("field"), text)
		assert.NoError(t, input.getError(), text)
	}
}

func TestFormRefusesWhatIsNotAnInteger(t *testing.T) {
	for _, text := range []string{"", "1,5", "1.5", "1e3", "ten", "2147483648"} {
		input := newTestForm(text)
		input.getInt("field")
		assert.Error(t, input.getError(), text)
	}
}

func TestFormReadsATimeInTheProgramTimeZone(t *testing.T) {
	instant := newTestForm("2027-01-15T09:30").getDateTime("field")

	assert.Equal(t, time.Date(2027, time.January, 15, 0, 30, 0, 0, time.UTC), instant.UTC())
}

func TestFormTextHasLineFeedsAndNoSurroundingSpace(t *testing.T) {
	assert.Equal(t, "one\ntwo", newTestForm("　one\r\ntwo\r\n").getText("field"))
}

func TestFormDefaultDoesNotReplaceAnEmptiedField(t *testing.T) {
	input := newTestForm("")

	input.setDefault("field", "stored")

	assert.Empty(t, input.getText("field"))
}
