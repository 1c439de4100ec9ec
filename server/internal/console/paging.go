package console

import (
	"net/url"
	"strconv"
)

const (
	pageSize      = 50
	maxPageNumber = 10_000
)

// pageRange is the LIMIT and OFFSET of the requested page. The limit includes
// one extra row, which shows whether a next page exists without counting.
type pageRange struct{ limit, offset int }

// page is one page of a list, and the argument of the "pager" part.
type page[Row any] struct {
	Rows        []Row
	Number      int
	PreviousURL string
	NextURL     string
}

func (r *request) getPageNumber() int {
	number, _ := strconv.Atoi(r.pageURL.Query().Get("page"))
	return min(max(number, 1), maxPageNumber)
}

func (r *request) getPageRange() pageRange {
	return pageRange{limit: pageSize + 1, offset: (r.getPageNumber() - 1) * pageSize}
}

// newPage takes the rows that were read with r.getPageRange.
func newPage[Row any](r *request, rows []Row) page[Row] {
	result := page[Row]{Rows: rows, Number: r.getPageNumber()}
	if result.Number > 1 {
		result.PreviousURL = formatPageURL(*r.pageURL, result.Number-1)
	}
	if len(rows) > pageSize {
		result.Rows, result.NextURL = rows[:pageSize], formatPageURL(*r.pageURL, result.Number+1)
	}
	return result
}

func formatPageURL(current url.URL, number int) string {
	query := current.Query()
	query.Set("page", strconv.Itoa(number))
	current.RawQuery = query.Encode()
	return current.RequestURI()
}
