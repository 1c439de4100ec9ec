// Package standin holds the replacements for the clock, mail and file storage
// that the dev entry point and the tests pass in.
package standin

import (
	"sync/atomic"
	"time"
)

// Clock is a running clock that can be set.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Round(0).Add(time.Duration(c.offset.Load()))
}

// Set moves the clock to now, from where it keeps running.
func (c *Clock) Set(now time.Time) {
	c.offset.Store(int64(time.Until(now.Round(0))))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
