package seed

import "context"

// loadRollups runs the jobs that summarize the other steps' data, so it comes last.
func (d *demo) loadRollups(ctx context.Context) error {
	if err := d.services.Ranking.Rebuild(ctx); err != nil {
		return err
	}
	return d.services.Report.Refresh(ctx)
}
