package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

// NewID returns a time-ordered UUID, which keeps inserts at the end of an index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// registerUUID keeps UUIDs from being converted through their text form. pgxuuid does
// that only for parameters: for results, pgx prefers uuid.UUID's sql.Scanner to it.
func registerUUID(types *pgtype.Map) {
	pgxuuid.Register(types)
	types.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
}

type uuidCodec struct {
	pgxuuid.UUIDCodec
}

// PlanScan implements pgtype.Codec.
func (c uuidCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDScanPlan{}
	}
	return c.UUIDCodec.PlanScan(types, oid, format, target)
}

type binaryUUIDScanPlan struct{}

// Scan implements pgtype.ScanPlan. NULL becomes uuid.Nil.
func (binaryUUIDScanPlan) Scan(source []byte, target any) error {
	id := target.(*uuid.UUID)
	if source == nil {
		*id = uuid.Nil
		return nil
	}
	return id.UnmarshalBinary(source)
}
