package console

import (
	"slices"
	"strings"

	"sanpoint.app/server/internal/exchange"
)

// previewEdgeRowCount rows from each end show a stray title or total line.
const previewEdgeRowCount = 5

type giftCodePreviewPage struct {
	exchange.Batch
	Token string
	// Samples have masked values.
	Samples            []exchange.FileCode
	WithoutExpiryCount int
	// LengthCount above 1 often means that a spreadsheet dropped leading zeros.
	LengthCount int
}

func (c *console) previewGiftCodes(r *request) error {
	upload := exchange.Upload{
		OptionID: r.form.getText("optionId"), BatchName: r.form.getText("batchName"), ExpiresOn: r.form.getOptionalDate("expiresOn"),
	}
	upload.File, upload.Encoding = r.form.getCSVFile()
	if err := r.form.getError(); err != nil {
		return err
	}
	batch, token, err := c.services.Exchange.PreviewImport(r.ctx, r.actor, upload)
	if err != nil {
		return c.renderGiftCodeImport(r, err)
	}

	data := giftCodePreviewPage{Batch: batch, Token: token}
	var lengths []int
	for index, code := range batch.Codes {
		if !slices.Contains(lengths, len(code.Value)) {
			lengths = append(lengths, len(code.Value))
		}
		if code.ExpiresOn == nil {
			data.WithoutExpiryCount++
		}
		if index < previewEdgeRowCount || index >= len(batch.Codes)-previewEdgeRowCount {
			code.Value = maskGiftCode(code.Value)
			data.Samples = append(data.Samples, code)
		}
	}
	data.LengthCount = len(lengths)
	return r.render("giftCodes/preview", data)
}

// maskGiftCode hides at least the middle half of an ASCII code.
func maskGiftCode(value string) string {
	edgeLength := min(len(value)/4, 4)
	return value[:edgeLength] + strings.Repeat("•", min(len(value)-2*edgeLength, 24)) + value[len(value)-edgeLength:]
}
