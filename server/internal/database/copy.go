package database

import (
	"database/sql"
	"fmt"
	"reflect"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// BulkTx is a transaction that CopyRows can write to.
type BulkTx struct {
	*gorm.DB
	connection *sql.Conn
}

// RunBulkTransaction is db.Transaction on a connection that it keeps hold of, since COPY needs the driver's own API.
func RunBulkTransaction(db *gorm.DB, run func(tx BulkTx) error) error {
	return db.Connection(func(pinned *gorm.DB) error {
		connection := pinned.Statement.ConnPool.(*sql.Conn)
		return pinned.Session(&gorm.Session{NewDB: true}).Transaction(func(tx *gorm.DB) error {
			return run(BulkTx{DB: tx, connection: connection})
		})
	})
}

// CopyRows inserts rows with COPY, which takes half the CPU time of INSERT. It applies the model's serializers,
// but no hooks or default values.
func CopyRows[Row any](tx BulkTx, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	model := gorm.Statement{DB: tx.DB}
	if err := model.Parse(new(Row)); err != nil {
		return err
	}
	var columns []string
	for _, column := range model.Schema.DBNames {
		if model.Schema.FieldsByDBName[column].Creatable {
			columns = append(columns, column)
		}
	}
	ctx := tx.Statement.Context
	source := pgx.CopyFromSlice(len(rows), func(rowIndex int) ([]any, error) {
		values := make([]any, len(columns))
		for index, column := range columns {
			values[index], _ = model.Schema.FieldsByDBName[column].ValueOf(ctx, reflect.ValueOf(&rows[rowIndex]))
		}
		return values, nil
	})
	return tx.connection.Raw(func(driverConnection any) error {
		if _, err := driverConnection.(*stdlib.Conn).Conn().CopyFrom(ctx, pgx.Identifier{model.Table}, columns, source); err != nil {
			return fmt.Errorf("copy %d rows into %s: %w", len(rows), model.Table, err)
		}
		return nil
	})
}
