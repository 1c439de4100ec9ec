package console_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/csvimport"
	"sanpoint.app/server/internal/testkit"
)

var giftCodeUploadForm = url.Values{"optionId": {"a-cashless"}, "batchName": {"January"}, "encoding": {"utf-8"}}

func init() {
	registerAccessCases(
		accessCase{pattern: "GET /console/gift-codes", role: audit.Operator, arrange: func(t *testing.T, fixture *testkit.Fixture) accessRequest {
			stockGiftCodes(t, fixture, "GIFT-1")
			return accessRequest{privateText: "Order 4471"}
		}},
		accessCase{pattern: "GET /console/gift-codes/import", role: audit.Operator},
		accessCase{pattern: "POST /console/gift-codes/import", role: audit.Operator, arrange: func(*testing.T, *testkit.Fixture) accessRequest {
			return accessRequest{namesRecord: true, form: giftCodeUploadForm, files: map[string][]byte{"file": []byte("code\nGIFT-1\n")}}
		}},
		accessCase{pattern: "POST /console/gift-codes", role: audit.Operator, arrange: func(t *testing.T, fixture *testkit.Fixture) accessRequest {
			preview := previewGiftCodeFile(signIn(t, fixture, audit.Operator, "A"), "code\nGIFT-1\n")
			return accessRequest{namesRecord: true, form: url.Values{"token": {preview.getFieldValue("token")}}}
		}},
		accessCase{pattern: "POST /console/gift-codes/{id}/withdraw", role: audit.Manager, arrange: func(t *testing.T, fixture *testkit.Fixture) accessRequest {
			stockGiftCodes(t, fixture, "GIFT-1")
			batches, err := fixture.Exchange.ListBatches(t.Context(), "A", 1, 0)
			require.NoError(t, err)
			return accessRequest{path: fmt.Sprintf("/console/gift-codes/%s/withdraw", batches[0].GiftCodeBatch.ID)}
		}},
	)
}

func previewGiftCodeFile(browser *client, content string) response {
	return browser.upload("/console/gift-codes/import", giftCodeUploadForm, map[string][]byte{"file": []byte(content)})
}

func setUpGiftCodeImport(t *testing.T) (*testkit.Fixture, *client) {
	t.Parallel()
	fixture := testkit.New(t)
	return fixture, signIn(t, fixture, audit.Operator, "A")
}

func TestPreviewMasksCodesAndStoresNothing(t *testing.T) {
	fixture, browser := setUpGiftCodeImport(t)
	preview := previewGiftCodeFile(browser, "\ufeffJanuary order\r\n\r\nCode;Expiry date\r\n0012345678901234;2028/3/31\r\n").requireStatus(http.StatusOK)
	assert.Equal(t, "0012••••••••1234", preview.getText("code"))
	assert.NotContains(t, preview.Body.String(), "0012345678901234")
	assert.Zero(t, fixture.QueryInt("SELECT count(*) FROM gift_codes"))
}

func TestPreviewWarnsAboutMixedLengths(t *testing.T) {
	_, browser := setUpGiftCodeImport(t)
	assert.Contains(t, previewGiftCodeFile(browser, "code\n912345\n12345\n").getText(".alert.warning"), "leading zeros")
}

func TestLargestFileIsImported(t *testing.T) {
	_, browser := setUpGiftCodeImport(t)
	lines := []string{"code"}
	for index := range csvimport.MaxRowCount {
		lines = append(lines, fmt.Sprintf("%0200d", index))
	}
	token := previewGiftCodeFile(browser, strings.Join(lines, "\n")).getFieldValue("token")
	stock := browser.post("/console/gift-codes", url.Values{"token": {token}}).followRedirect()
	assert.Equal(t, "Imported 10,000 codes.", stock.getText("[role=status]"))
}

func TestBadGiftCodeFileNamesRowAndCause(t *testing.T) {
	_, browser := setUpGiftCodeImport(t)
	form := previewGiftCodeFile(browser, "code\nGIFT-1\n1.23E+15\n").requireStatus(http.StatusUnprocessableEntity)
	assert.Contains(t, form.getText("#csv-faults tbody"), "3 code A spreadsheet has turned this value into a number")
	assert.Equal(t, "January", form.getFieldValue("batchName"))
}

func TestStockPageWarnsAboutLowStock(t *testing.T) {
	fixture, browser := setUpGiftCodeImport(t)
	stockGiftCodes(t, fixture, "GIFT-1", "GIFT-2")
	assert.Contains(t, browser.get("/console/gift-codes").getText(".alert.warning"), "Low stock of Cashless gift code: 2 left")
}
