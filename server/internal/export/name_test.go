package export

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestReservedNameCannotActAsAPath(t *testing.T) {
	for name, expected := range map[string]string{"../工作/2027": "_工作_2027", `C:\mail`: "C__mail", "..": "_"} {
		assert.Equal(t, expected, nameSet{}.reserve(name))
	}
}

func TestNamesThatDifferOnlyInCaseAreNumbered(t *testing.T) {
	names := nameSet{}

	actual := []string{names.reserve("Sent"), names.reserve("sent"), names.reserve("SENT")}

	assert.Equal(t, []string{"Sent", "sent (2)", "SENT (3)"}, actual)
}
