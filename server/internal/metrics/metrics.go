// Package metrics exposes request, connection pool and job statistics to Prometheus.
package metrics

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the statistics of one server.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	jobDuration     *prometheus.HistogramVec
	jobLastSuccess  *prometheus.GaugeVec
}

// New returns Metrics that include the statistics of pool and of the process.
func New(pool *pgxpool.Pool) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	registerPool(factory, pool)
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "sanpoint_http_request_duration_seconds", Help: "Time to answer a request.",
			Buckets: []float64{0.002, 0.01, 0.05, 0.25, 1, 5, 15},
		}, []string{"route", "status"}),
		// Prometheus reserves the label "job" for the scrape target.
		jobDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "sanpoint_job_duration_seconds", Help: "Time to run a job.",
			Buckets: []float64{0.1, 1, 10, 60, 300, 900},
		}, []string{"name", "result"}),
		jobLastSuccess: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "sanpoint_job_last_success_timestamp_seconds", Help: "Unix time at which a job last succeeded on this replica.",
		}, []string{"name"}),
	}
}

// NewHandler returns a handler for GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// ObserveRequest counts one request. route is a route pattern, which keeps the number of series bounded.
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// InstrumentJob returns run with its duration and result recorded. A panic counts as a failure.
func (m *Metrics) InstrumentJob(name string, run func(context.Context) error) func(context.Context) error {
	lastSuccess := m.jobLastSuccess.WithLabelValues(name)
	return func(ctx context.Context) error {
		start, result := time.Now(), "failure"
		defer func() { m.jobDuration.WithLabelValues(name, result).Observe(time.Since(start).Seconds()) }()
		if err := run(ctx); err != nil {
			return err
		}
		result = "success"
		lastSuccess.SetToCurrentTime()
		return nil
	}
}
