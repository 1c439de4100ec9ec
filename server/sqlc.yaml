version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/postgres/queries
    gen:
      go:
        package: db
        out: internal/postgres/db
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        omit_unused_structs: true
        query_parameter_limit: 1
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: date, go_type: time.Time }
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: pg_catalog.int4, go_type: { type: int } }
          - { db_type: int, go_type: { type: int } }
          - { db_type: integer, go_type: { type: int } }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - {
              column: '*.contact_hours',
              go_type: &text sanpoint.app/server/internal/localized.Text,
            }
          - { column: municipalities.name, go_type: *text }
          - { column: districts.name, go_type: *text }
          - { column: terms.body, go_type: *text }
          - { column: reward_options.name, go_type: *text }
          - { column: reward_options.instructions, go_type: *text }
          - { column: malls.name, go_type: *text }
          - { column: malls.address, go_type: *text }
          - { column: malls.description, go_type: *text }
          - { column: malls.points, go_type: github.com/paulmach/orb.MultiPoint }
          - { column: walks.path, go_type: github.com/paulmach/orb.LineString }
