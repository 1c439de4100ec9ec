package metrics

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

func registerPool(factory promauto.Factory, pool *pgxpool.Pool) {
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "sanpoint_db_connections_in_use", Help: "Connections that a request or a job holds."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "sanpoint_db_connections_idle", Help: "Open connections that are not in use."},
		func() float64 { return float64(pool.Stat().IdleConns()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "sanpoint_db_connections_max", Help: "Size limit of the connection pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "sanpoint_db_connection_wait_seconds_total", Help: "Time spent waiting for a connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
}
