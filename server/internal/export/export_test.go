package export

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dialpost.example/server/internal/apperror"
	"dialpost.example/server/internal/testenv"
	"dialpost.example/server/internal/user"
)

func TestRowThatWasDeletedMeanwhileDoesNotEndTheExport(t *testing.T) {
	environment := testenv.New(t)
	environment.CreateUser(t)
	environment.CreateUser(t)
	visitCount := 0

	err := forEachRow(environment.DB, func(user.User) error {
		visitCount++
		return apperror.NewNotFound("row")
	})

	assert.NoError(t, err)
	assert.Equal(t, 2, visitCount)
}
