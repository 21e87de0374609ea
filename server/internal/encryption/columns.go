package encryption

import (
	"fmt"

	"gorm.io/gorm"
)

const (
	// pagesPerRange bounds the part of a table that one query searches for outdated values.
	pagesPerRange = 128
	// valuesPerBatch bounds the values that are in memory, and the rows that are locked, at once.
	valuesPerBatch = 100
)

// column is a column of the SQL type ciphertext. The names are quoted SQL identifiers.
type column struct {
	TableName  string
	ColumnName string
}

// OutdatedCount is the number of values in one location that need a key other than the current one.
type OutdatedCount struct {
	// Location names a column, as "table.column", or another store.
	Location   string
	KeyVersion byte
	ValueCount int
}

// listColumns reads the encrypted columns from the catalog, so no list can become outdated. The table
// users comes last, so the key check at start-up needs the old key until every other table is done.
func listColumns(db *gorm.DB) ([]column, error) {
	var columns []column
	err := db.Raw(`
		SELECT attrelid::regclass::text AS table_name, quote_ident(attname) AS column_name
		FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
		WHERE atttypid = 'ciphertext'::regtype AND relkind = 'r'
		ORDER BY relname = 'users', relname, attnum`).Scan(&columns).Error
	if err != nil {
		return nil, fmt.Errorf("list encrypted columns: %w", err)
	}
	return columns, nil
}

func (c column) String() string {
	return c.TableName + "." + c.ColumnName
}

// formatKeyVersion returns the SQL equivalent of ReadKeyVersion.
func (c column) formatKeyVersion() string {
	return "get_byte(" + c.ColumnName + ", 1)"
}

// CountOutdatedValues returns a count for each column and key version that is not the current one.
func CountOutdatedValues(db *gorm.DB, keyring *Keyring) ([]OutdatedCount, error) {
	columns, err := listColumns(db)
	if err != nil {
		return nil, err
	}
	var allCounts []OutdatedCount
	for _, target := range columns {
		var counts []OutdatedCount
		query := fmt.Sprintf(`
			SELECT CAST(? AS text) AS location, %[1]s AS key_version, count(*) AS value_count
			FROM %[2]s WHERE %[1]s <> ? GROUP BY key_version ORDER BY key_version`, target.formatKeyVersion(), target.TableName)
		if err := db.Raw(query, target.String(), keyring.currentVersion).Scan(&counts).Error; err != nil {
			return nil, fmt.Errorf("count outdated values of %s: %w", target, err)
		}
		allCounts = append(allCounts, counts...)
	}
	return allCounts, nil
}

// ReencryptColumns rewrites the stored values with the current key, while instances run. It never waits
// for a row lock, so a row that is being changed may be left for another call.
func ReencryptColumns(db *gorm.DB, keyring *Keyring) error {
	columns, err := listColumns(db)
	if err != nil {
		return err
	}
	for _, target := range columns {
		if err := reencryptColumn(db, keyring, target); err != nil {
			return fmt.Errorf("re-encrypt %s: %w", target, err)
		}
	}
	return nil
}

// reencryptColumn walks the table by physical position (ctid), which every table has, whatever its primary key.
func reencryptColumn(db *gorm.DB, keyring *Keyring, target column) error {
	var pageCount int
	err := db.Raw("SELECT pg_relation_size(CAST(? AS regclass)) / current_setting('block_size')::int", target.TableName).Scan(&pageCount).Error
	for firstPage := 0; err == nil && firstPage < pageCount; {
		var valueCount int
		if valueCount, err = reencryptBatch(db, keyring, target, firstPage); valueCount < valuesPerBatch {
			firstPage += pagesPerRange
		}
	}
	return err
}

// reencryptBatch rewrites outdated values in the range of pages from firstPage, and returns their number.
func reencryptBatch(db *gorm.DB, keyring *Keyring, target column, firstPage int) (valueCount int, err error) {
	query := fmt.Sprintf(`
		SELECT ctid::text AS position, %s AS ciphertext FROM %s
		WHERE ctid >= '(%d,0)' AND ctid < '(%d,0)' AND %s <> ? LIMIT ? FOR NO KEY UPDATE SKIP LOCKED`,
		target.ColumnName, target.TableName, firstPage, firstPage+pagesPerRange, target.formatKeyVersion())
	update := fmt.Sprintf("UPDATE %[1]s SET %[2]s = ? WHERE ctid = CAST(? AS tid) AND %[2]s = ?", target.TableName, target.ColumnName)
	var rows []struct {
		Position   string
		Ciphertext []byte
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Raw(query, keyring.currentVersion, valuesPerBatch).Scan(&rows).Error; err != nil {
			return err
		}
		for _, row := range rows {
			plaintext, err := keyring.Decrypt(row.Ciphertext)
			if err != nil {
				return err
			}
			if err := tx.Exec(update, keyring.Encrypt(plaintext), row.Position, row.Ciphertext).Error; err != nil {
				return err
			}
		}
		return nil
	})
	return len(rows), err
}
